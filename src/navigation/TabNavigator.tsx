import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {FC, PropsWithChildren, ReactElement, ReactNode} from 'react';
import {Platform} from 'react-native';
import {useAppSelector} from '../core';
import {useRunningSession} from '../hooks/useRunningSession';
import {selectShareCount} from '../screens/Inbox/inbox.slice';
import {LibraryStack} from './LibraryStack';
import {Routes, type TabParams} from './routes';
import {SessionStack} from './SessionStack';
import {SettingsStack} from './SettingsStack';
import {TabBar} from './TabBar';
import {TabFrame} from './TabFrame';
import {LIVE_BADGE} from './tabs';
import {useAccountKey, useAccountRouting} from './useAccountRouting';
import {WorkoutsStack} from './WorkoutsStack';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): ReactNode => (
  <TabBar {...props} />
);

const renderTab = ({children}: PropsWithChildren): ReactElement => (
  <TabFrame>{children}</TabFrame>
);

export const TabNavigator: FC = () => {
  const isLive = useRunningSession();
  const shareCount = useAppSelector(selectShareCount);
  const accountKey = useAccountKey();
  useAccountRouting();

  // With the full history, the browser's Back retraces every change of tab.
  return (
    <Tab.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{headerShown: false}}
      screenLayout={renderTab}
      tabBar={renderTabBar}>
      <Tab.Group navigationKey={accountKey}>
        <Tab.Screen name={Routes.WORKOUTS_TAB} component={WorkoutsStack} />
        <Tab.Screen
          name={Routes.SESSION_TAB}
          component={SessionStack}
          options={{tabBarBadge: isLive ? LIVE_BADGE : undefined}}
        />
        <Tab.Screen
          name={Routes.LIBRARY_TAB}
          component={LibraryStack}
          options={{tabBarBadge: shareCount}}
        />
        <Tab.Screen name={Routes.SETTINGS_TAB} component={SettingsStack} />
      </Tab.Group>
    </Tab.Navigator>
  );
};
