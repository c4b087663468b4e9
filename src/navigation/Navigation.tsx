import {
  DefaultTheme,
  type DocumentTitleOptions,
  NavigationContainer,
} from '@react-navigation/native';
import {type FC, useMemo} from 'react';
import {useTheme} from '../utils';
import {links} from './links';
import {RootStack} from './RootStack';

const documentTitle: DocumentTitleOptions = {
  formatter: options =>
    options?.title ? `${options.title} · Lapbeam` : 'Lapbeam',
};

export const Navigation: FC = () => {
  const {dark, colors} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: colors.page},
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={links}
      documentTitle={documentTitle}>
      <RootStack />
    </NavigationContainer>
  );
};
