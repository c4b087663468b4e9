import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, useTheme} from '../../utils';
import {Text} from '../base/Text';

const TONES = {
  tint: {ground: 'tint', ink: 'link'},
  amber: {ground: 'amber', ink: 'onAccent'},
  danger: {ground: 'danger', ink: 'card'},
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
}

export const Badge: FC<BadgeProps> = ({label, tone = 'tint'}) => {
  const {colors} = useTheme();
  const {ground, ink} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[ground]}]}>
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
});
