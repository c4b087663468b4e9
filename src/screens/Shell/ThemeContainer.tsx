import type {FC, PropsWithChildren} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import type {ThemeChoice} from '../../../domain/model';
import {useAppSelector} from '../../core';
import {useSystemAppearance} from '../../hooks/useSystemAppearance';
import {darkTheme, lightTheme, ThemeContext} from '../../utils';
import {selectSettings} from '../Settings/settings.slice';

interface ChosenThemeProps extends PropsWithChildren {
  choice: ThemeChoice;
}

export const ChosenTheme: FC<ChosenThemeProps> = ({choice, children}) => {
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

export const ThemeContainer: FC<PropsWithChildren> = ({children}) => {
  const choice = useAppSelector(state => selectSettings(state).theme);
  return <ChosenTheme choice={choice}>{children}</ChosenTheme>;
};
