import type {Guide} from '../../src/screens/Onboarding/guide.slice';

const guide: Guide = {onboarded: true, tutorial: 'over', nextTip: 0};

/** What a device has stored once its user is past onboarding and the tutorial. */
export const RETURNING_USER = {
  storage: 'preferences',
  key: 'persist:preferences',
  text: JSON.stringify({
    guide: JSON.stringify(guide),
    _persist: JSON.stringify({version: 1, rehydrated: true}),
  }),
};
