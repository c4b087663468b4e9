import type {FC} from 'react';
import type {SyncState} from '../../../domain/model';
import {Icon} from '../base/Icon';
import {Badge} from './Badge';

interface SyncMarkProps {
  state: SyncState;
}

/** A record with nowhere to go has no mark. */
export const SyncMark: FC<SyncMarkProps> = ({state}) => {
  switch (state) {
    case 'local':
      return null;
    case 'pending':
      return <Badge label="Pending" tone="amber" />;
    case 'conflict':
      return <Badge label="Conflict" tone="danger" />;
    case 'synced':
      return <Icon name="cloud-check-outline" color="good" label="Synced" />;
  }
};
