import type {FC} from 'react';
import {View} from 'react-native';
import {CountBadge, Icon, Text, Touchable} from '../components';
import {type IconName, makeStyles, radius} from '../utils';

interface TabButtonProps {
  label: string;
  icon: IconName;
  selected: boolean;
  badgeCount: number;
  /** A session is running on this tab. */
  isLive: boolean;
  onPress: () => void;
}

export const TabButton: FC<TabButtonProps> = ({
  label,
  icon,
  selected,
  badgeCount,
  isLive,
  onPress,
}) => {
  const styles = useStyles();
  const spoken = [
    label,
    badgeCount > 0 && `${badgeCount} new`,
    isLive && 'live',
  ];
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={spoken.filter(Boolean).join(', ')}
      style={styles.tab}
      onPress={onPress}>
      <View style={[styles.disc, selected && styles.selected]}>
        <Icon name={icon} size={28} color={selected ? 'onAccent' : 'quiet'} />
        <CountBadge count={badgeCount} />
        {isLive && !selected && (
          <View style={styles.live}>
            <Text variant="label" color="onAccent" allowFontScaling={false}>
              Live
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={selected ? 'label' : 'small'}
        color={selected ? 'text' : 'quiet'}
        maxFontSizeMultiplier={1.25}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  tab: {
    flex: 1,
    maxHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  disc: {
    width: 48,
    height: 48,
    // The rail of a phone in landscape is shorter than four full discs.
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.accent},
  live: {
    position: 'absolute',
    top: 0,
    left: 28,
    width: 38,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.amber,
  },
}));
