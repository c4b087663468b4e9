import {Platform} from 'react-native';

/** React Native has no such role, and a browser needs it around options. */
export const asListbox: object = Platform.OS === 'web' ? {role: 'listbox'} : {};

/** In a browser the library's row has this role. On a phone that row drops it, so ours takes it. */
export const asOption = (selected?: boolean): object =>
  Platform.OS === 'web'
    ? {}
    : {accessible: true, role: 'option', 'aria-selected': selected};
