import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {type IconName, radius, space, useIsLargeText} from '../../utils';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {Inset} from './Inset';

interface SettingsTileProps {
  icon: IconName;
  title: string;
  value: string;
  /** For a value that is a state, such as "Up to date". */
  tone?: 'good' | 'danger';
  onPress: () => void;
}

export const SettingsTile: FC<SettingsTileProps> = ({
  icon,
  title,
  value,
  tone,
  onPress,
}) => {
  // Three across, or two once the system's large text would break words.
  const across = useIsLargeText() ? styles.half : styles.third;
  return (
    <View style={[styles.cell, across]}>
      <Inset
        aria-label={`${title}, ${value}`}
        style={styles.tile}
        onPress={onPress}>
        <Icon name={icon} size={28} color="link" />
        <Text variant="strong" align="center" style={styles.title}>
          {title}
        </Text>
        <Text
          variant={tone ? 'label' : 'caption'}
          color={tone ?? 'quiet'}
          align="center">
          {value}
        </Text>
      </Inset>
    </View>
  );
};

export const TileGrid: FC<PropsWithChildren> = ({children}) => (
  <View style={styles.grid}>{children}</View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs},
  cell: {padding: space.xs},
  third: {width: '33.33%'},
  half: {width: '50%'},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    borderRadius: radius.tile,
  },
  title: {marginTop: space.sm},
});
