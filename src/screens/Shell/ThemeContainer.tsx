import type {FC, PropsWithChildren} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useAppSelector} from '../../core';
import {useSystemAppearance} from '../../hooks/useSystemAppearance';
import {darkTheme, lightTheme, ThemeContext} from '../../utils';
import {selectSettings} from '../Settings/settings.slice';

export const ThemeContainer: FC<PropsWithChildren> = ({children}) => {
  const choice = useAppSelector(state => selectSettings(state).theme);
  const system = useColorScheme();
  const scheme = choice === 'system' ? system : choice;
  useSystemAppearance(choice);

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {/* It lies on the header, which is dark in both themes. */}
      <StatusBar barStyle="light-content" />
      {children}
    </ThemeContext>
  );
};
