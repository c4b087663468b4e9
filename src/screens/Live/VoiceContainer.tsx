import type {FC} from 'react';
import {IconButton, showToast} from '../../components';
import {useAppDispatch, useAppSelector, useServices} from '../../core';
import {selectSetup, setupChanged} from '../NewSession/setup.slice';

/** Switches the calling of times on and off. Absent on a device that cannot speak. */
export const VoiceContainer: FC = () => {
  const dispatch = useAppDispatch();
  const {speech} = useServices().platform;
  const {voice} = useAppSelector(selectSetup);
  if (!speech) {
    return null;
  }

  const toggle = (): void => {
    dispatch(setupChanged({voice: !voice}));
    showToast(voice ? 'Voice off' : 'Voice on: each time is read out');
    if (!voice) {
      // It lets the user set the volume, and finds out now whether the device has a voice.
      speech.say('Voice on').catch(() => {
        dispatch(setupChanged({voice: false}));
        showToast(
          'This device has no offline voice. Add one in its speech settings.',
          {error: true},
        );
      });
    }
  };

  return (
    <IconButton
      outlined
      role="switch"
      aria-checked={voice}
      label="Voice"
      icon={voice ? 'volume-high' : 'volume-off'}
      color={voice ? 'link' : 'text'}
      onPress={toggle}
    />
  );
};
