import type {FC} from 'react';
import {useReceiverOnResume} from '../../hooks/useReceiverOnResume';

/** A component of its own, since the hook renders it again at each change of the app's state. */
export const ResumeContainer: FC = () => {
  useReceiverOnResume();
  return null;
};
