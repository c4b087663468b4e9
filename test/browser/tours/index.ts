import {accountTour, signInTour} from './account';
import {historyTour} from './history';
import {libraryTour} from './library';
import {sessionTour} from './session';
import {settingsTour} from './settings';

export const TOURS = {
  session: sessionTour,
  history: historyTour,
  library: libraryTour,
  settings: settingsTour,
  'sign-in': signInTour,
  account: accountTour,
};
