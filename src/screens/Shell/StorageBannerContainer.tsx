import type {FC} from 'react';
import {Banner} from '../../components';
import {
  selectStorageHealth,
  useAppDispatch,
  useAppSelector,
  useServices,
} from '../../core';
import {useLayout} from '../../utils';
import {
  selectDismissedUnreadableCount,
  unreadableWarningDismissed,
} from './storageBanner.slice';
import {storageWarning} from './storageWarning';

export const StorageBannerContainer: FC = () => {
  const {disk} = useServices();
  const {gutter} = useLayout();
  const dispatch = useAppDispatch();
  const health = useAppSelector(selectStorageHealth);
  const dismissed =
    health.unreadableCount <= useAppSelector(selectDismissedUnreadableCount);
  const warning = storageWarning(health);

  if (!warning || (dismissed && warning.remedy === 'dismiss')) {
    return null;
  }
  const {title, message, remedy} = warning;
  const actions = {
    retry: {label: 'Retry', onPress: () => disk.flush()},
    dismiss: {
      label: 'Hide',
      onPress: () =>
        dispatch(unreadableWarningDismissed(health.unreadableCount)),
    },
  };
  return (
    <Banner
      title={title}
      message={message}
      action={remedy && actions[remedy]}
      style={{marginTop: gutter}}
    />
  );
};
