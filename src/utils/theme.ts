import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {type ArtColors, darkArtColors, lightArtColors} from './artColors';
import {type Colors, darkColors, lightColors} from './colors';

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = {dark: false, colors: lightColors};
export const darkTheme: Theme = {dark: true, colors: darkColors};

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);

export const useArtColors = (): ArtColors =>
  useTheme().dark ? darkArtColors : lightArtColors;

/** Builds a style sheet once for each theme, and gives the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightColors));
  const dark = StyleSheet.create(build(darkColors));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
