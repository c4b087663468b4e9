import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import type {FC} from 'react';
import {View} from 'react-native';
import {moveWithArrows} from '../components';
import {makeStyles, size, space, useLayout} from '../utils';
import {Routes} from './routes';
import {TabButton} from './TabButton';
import {LIVE_BADGE, TABS, WITHOUT_TAB_BAR} from './tabs';

/** A bar at the foot of a phone, and a rail over the left of the page on a wide window. */
export const TabBar: FC<BottomTabBarProps> = ({
  state,
  descriptors,
  navigation,
  insets,
}) => {
  const styles = useStyles();
  const {wide, gutter, headerHeight} = useLayout();
  const current = state.routes[state.index];
  const screen = current && getFocusedRouteNameFromRoute(current);

  const buttons = state.routes.map(({key, name}) => {
    const tab = TABS.find(candidate => candidate.name === name);
    const selected = key === current?.key;
    const badge = descriptors[key]?.options.tabBarBadge;
    const open = (): void => {
      // A stack hears this, and returns to its root when its tab is pressed again.
      navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
      if (!selected) {
        navigation.navigate(name);
      }
    };
    return (
      tab && (
        <TabButton
          key={key}
          label={tab.label}
          icon={tab.icon}
          selected={selected}
          badgeCount={typeof badge === 'number' ? badge : 0}
          isLive={badge === LIVE_BADGE}
          onPress={open}
        />
      )
    );
  });

  if (wide) {
    const place = {
      top: insets.top + headerHeight + gutter,
      bottom: insets.bottom + gutter,
      paddingLeft: insets.left,
    };
    return (
      <View role="navigation" style={[styles.rail, place]}>
        <View role="tablist" style={styles.railTabs} {...moveWithArrows}>
          {buttons}
        </View>
      </View>
    );
  }
  return (
    !WITHOUT_TAB_BAR.has(screen) && (
      <View
        role="navigation"
        style={
          current?.name === Routes.SESSION_TAB
            ? styles.underActions
            : styles.underPage
        }>
        <View
          role="tablist"
          style={[
            styles.bar,
            {paddingBottom: Math.max(space.sm, insets.bottom)},
          ]}
          {...moveWithArrows}>
          {buttons}
        </View>
      </View>
    )
  );
};

const CURVE = 55;

const useStyles = makeStyles(colors => ({
  underPage: {backgroundColor: colors.page},
  underActions: {backgroundColor: colors.card},
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    paddingHorizontal: 24,
    borderTopLeftRadius: CURVE,
    borderTopRightRadius: CURVE,
    backgroundColor: colors.card,
  },
  rail: {
    position: 'absolute',
    left: 0,
    borderTopRightRadius: CURVE,
    borderBottomRightRadius: CURVE,
    backgroundColor: colors.card,
  },
  railTabs: {
    flex: 1,
    width: size.rail,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
  },
}));
