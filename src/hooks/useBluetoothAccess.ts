import {useEffect, useState} from 'react';
import useAppState from 'react-native-appstate-hook';
import {useServices} from '../core';

export type BluetoothAccess =
  | 'unasked'
  | 'allowed'
  | 'refused'
  /** A browser, which grants nothing in advance. */
  | 'askedOnConnect'
  | 'unsupported';

export interface BluetoothPermission {
  access: BluetoothAccess;
  /** Raises the system's prompt, and tells whether the user agreed. */
  request: () => Promise<boolean>;
  openSettings?: () => void;
}

/** Prompts only on `request`. */
export function useBluetoothAccess(): BluetoothPermission {
  const {permissions, receiver} = useServices().platform;
  const {appState} = useAppState();
  const [granted, setGranted] = useState(false);
  const [asked, setAsked] = useState(false);

  // Again on each return to the app, which may be from the system's settings.
  useEffect(() => {
    void permissions.hasBluetooth().then(setGranted);
  }, [permissions, appState]);

  const withGrant = permissions.openSettings ? 'allowed' : 'askedOnConnect';
  const withoutGrant = asked ? 'refused' : 'unasked';
  const access = granted ? withGrant : withoutGrant;

  return {
    access: receiver ? access : 'unsupported',
    openSettings: permissions.openSettings,
    async request() {
      const agreed = await permissions.requestBluetooth();
      setGranted(agreed);
      setAsked(true);
      return agreed;
    },
  };
}
