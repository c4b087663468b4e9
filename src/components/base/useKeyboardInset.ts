import {useKeyboardState} from 'react-native-keyboard-controller';

/**
 * Returns the keyboard's height, or 0 while it is hidden. Unlike React Native's `Keyboard`, this
 * also works inside a Modal on Android.
 */
export function useKeyboardInset(): number {
  // The library keeps the selector of the first render, so it must not read props or state.
  return useKeyboardState(({isVisible, height}) => (isVisible ? height : 0));
}
