import type {FC} from 'react';
import {useAutoSync} from '../../hooks/useSync';

export const AutoSyncContainer: FC = () => {
  useAutoSync();
  return null;
};
