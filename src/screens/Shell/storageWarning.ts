import {REFUSAL_MESSAGES, type StorageHealth} from '../../services/disk';

interface StorageWarning {
  title: string;
  message: string;
  /** What the user can do about it from the banner. */
  remedy?: 'retry' | 'dismiss';
}

/** The gravest trouble with the device's storage, in the user's words. */
export function storageWarning({
  refusal,
  writes,
  unreadableCount,
}: StorageHealth): StorageWarning | null {
  if (refusal) {
    return {title: 'Nothing can be saved', message: REFUSAL_MESSAGES[refusal]};
  }
  if (writes === 'full') {
    return {
      title: 'This device is full',
      message:
        'Keep Lapbeam open and free some space. Your latest changes will then be saved.',
      remedy: 'retry',
    };
  }
  if (writes === 'failing') {
    return {
      title: 'Your latest changes are not saved yet',
      message: 'Keep Lapbeam open. It will keep trying.',
      remedy: 'retry',
    };
  }
  if (unreadableCount > 0) {
    return {
      title: 'Some saved data could not be read',
      message:
        'It has been left untouched. Restart Lapbeam, and contact support if this stays.',
      remedy: 'dismiss',
    };
  }
  return null;
}
