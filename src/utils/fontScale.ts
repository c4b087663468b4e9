import {useWindowDimensions} from 'react-native';

export const MAX_FONT_SCALE = 2;
const MAX_REGULAR_FONT_SCALE = 1.15;

/** The factor by which the system enlarges the app's text. */
export const useFontScale = (): number =>
  Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);

export const useIsLargeText = (): boolean =>
  useFontScale() > MAX_REGULAR_FONT_SCALE;
