import type {FC} from 'react';
import {View} from 'react-native';
import {CountBadge, Icon, Text, Touchable} from '../components';
import {type IconName, makeStyles, radius} from '../utils';

interface TabButtonProps {
  label: string;
  icon: IconName;
  selected: boolean;
  badgeCount: number;
  onPress: () => void;
}

export const TabButton: FC<TabButtonProps> = ({
  label,
  icon,
  selected,
  badgeCount,
  onPress,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      style={styles.tab}
      onPress={onPress}>
      <View style={[styles.disc, selected && styles.selected]}>
        <Icon name={icon} size={28} color={selected ? 'onAccent' : 'quiet'} />
        <CountBadge count={badgeCount} />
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
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.accent},
}));
