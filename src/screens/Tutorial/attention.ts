import {AccessibilityInfo, type View} from 'react-native';

/** A phone's view cannot ask to be scrolled to: the tip points the way instead. */
export function scrollTo(_view: View): void {}

export function announce(_view: View | null, words: string): void {
  AccessibilityInfo.announceForAccessibility(words);
}
