import {type FC, useState} from 'react';
import {Banner} from '../../components';
import {selectStorageHealth, useAppSelector, useServices} from '../../core';
import {useLayout} from '../../utils';
import {storageWarning} from './storageWarning';

export const StorageBannerContainer: FC = () => {
  const {disk} = useServices();
  const {gutter} = useLayout();
  const warning = storageWarning(useAppSelector(selectStorageHealth));
  const [dismissed, setDismissed] = useState(false);

  if (!warning || (dismissed && warning.remedy === 'dismiss')) {
    return null;
  }
  const {title, message, remedy} = warning;
  const actions = {
    retry: {label: 'Retry', onPress: () => disk.flush()},
    dismiss: {label: 'Hide', onPress: () => setDismissed(true)},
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
