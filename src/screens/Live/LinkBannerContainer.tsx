import type {FC} from 'react';
import {Banner} from '../../components';
import {selectIsStorageFailing, useAppSelector, useServices} from '../../core';
import {LINK_WORDS} from '../NewSession/linkWords';
import {selectReceiver} from '../NewSession/receiver.slice';

/** Above Live and full screen, for as long as new times cannot arrive. */
export const LinkBannerContainer: FC = () => {
  const {receiver, permissions} = useServices().platform;
  const {link, problem, nearby} = useAppSelector(selectReceiver);
  const isFull = useAppSelector(({live}) => live?.isFull);
  const isStorageFailing = useAppSelector(selectIsStorageFailing);

  if (isFull) {
    return (
      <Banner
        title="This workout is full"
        message="It takes no more passes. Stop it, and start another."
      />
    );
  }
  if (link === 'connected') {
    return null;
  }
  if (link === 'choosing') {
    return nearby.map(device => (
      <Banner
        key={device.id}
        icon="access-point"
        title={`Is ${device.name} your receiver?`}
        action={{label: 'Connect', onPress: () => receiver?.choose(device)}}
      />
    ));
  }
  const {status, isBusy} = LINK_WORDS[link];
  const savedMessage = isStorageFailing
    ? undefined
    : 'All times so far are saved.';
  return (
    <Banner
      icon="bluetooth-off"
      title={isBusy ? 'Reconnecting…' : status}
      message={problem ?? savedMessage}
      action={
        link === 'denied' && permissions.openSettings
          ? {label: 'Settings', onPress: permissions.openSettings}
          : receiver && {label: 'Reconnect', onPress: receiver.connect}
      }
    />
  );
};
