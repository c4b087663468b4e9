import {
  type ParamListBase,
  type RouteProp,
  type StackActionHelpers,
  useIsFocused,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {type FC, type ReactElement, useMemo} from 'react';
import {
  type Chrome,
  ChromeContext,
  ErrorBoundary,
  ScreenFocusContext,
} from '../components';
import {AccountAreaContainer} from '../screens/Account/AccountAreaContainer';
import {StorageBannerContainer} from '../screens/Shell/StorageBannerContainer';
import {useLayout} from '../utils';
import {Routes} from './routes';
import {WITHOUT_TAB_BAR} from './tabs';
import {useRestoreFocus} from './useRestoreFocus';

interface ScreenFrameProps {
  route: RouteProp<ParamListBase>;
  navigation: Omit<
    NativeStackNavigationProp<ParamListBase>,
    keyof StackActionHelpers<ParamListBase>
  >;
  children: ReactElement;
}

const ScreenFrame: FC<ScreenFrameProps> = ({route, navigation, children}) => {
  const {wide} = useLayout();
  const isFocused = useIsFocused();
  useRestoreFocus(isFocused);
  const pushed = navigation.getState().routes[0]?.key !== route.key;
  const phoneTabs = WITHOUT_TAB_BAR.has(route.name) ? 'none' : 'bar';
  const shownTabs = wide ? 'rail' : phoneTabs;

  const chrome = useMemo(
    (): Chrome => ({
      tabs: navigation.getParent() ? shownTabs : 'none',
      onBack: pushed ? navigation.goBack : undefined,
      onTitle: title => navigation.setOptions({title}),
      banner: <StorageBannerContainer />,
      accountArea: navigation.getParent() && <AccountAreaContainer />,
    }),
    [navigation, pushed, shownTabs],
  );

  const leave = (): void =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.navigate(Routes.TABS, {screen: Routes.SESSION_TAB});

  return (
    <ChromeContext value={chrome}>
      <ScreenFocusContext value={isFocused}>
        <ErrorBoundary onLeave={leave}>{children}</ErrorBoundary>
      </ScreenFocusContext>
    </ChromeContext>
  );
};

/** What every stack navigator is given. */
export const stackProps = {
  screenOptions: {headerShown: false},
  screenLayout: (props: ScreenFrameProps): ReactElement => (
    <ScreenFrame {...props} />
  ),
};
