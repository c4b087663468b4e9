/** Does nothing on a phone, where the native stack manages the focus. */
export function useRestoreFocus(_isScreenFocused: boolean): void {}
