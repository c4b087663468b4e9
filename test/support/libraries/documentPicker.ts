import {Platform} from 'react-native';
import {fileSystem} from './fs';
import {perTest} from './perTest';

export const documentPicker = perTest(() => ({
  /** Null cancels. */
  userPicks: null as {name: string; bytes: Buffer} | null,
}));

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};
export const isErrorWithCode = (error: object) => 'code' in error;
export const types = {
  csv: ['text/csv', 'text/comma-separated-values'],
  plainText: 'text/plain',
  xls: 'application/vnd.ms-excel',
};

export async function pick() {
  if (!documentPicker.userPicks) {
    // On iOS this is no instance of Error.
    return Promise.reject({code: errorCodes.OPERATION_CANCELED});
  }
  const {name, bytes} = documentPicker.userPicks;
  const ios = Platform.OS === 'ios';
  const path = ios
    ? `/phone/inbox/${name}`
    : 'content://downloads/document/msf%3A42';
  fileSystem.files.set(path, bytes);
  return [
    {name, size: bytes.length, uri: ios ? `file://${encodeURI(path)}` : path},
  ];
}
