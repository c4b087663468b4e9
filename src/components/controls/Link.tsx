import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {type ColorName, type IconName, radius, space} from '../../utils';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {Touchable, type TouchableProps} from '../base/Touchable';

interface LinkProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

/** A button that is only words. */
export const Link: FC<LinkProps> = ({
  label,
  icon,
  color = 'link',
  style,
  ...props
}) => (
  <Touchable {...props} style={[styles.link, style]}>
    {icon && <Icon name={icon} size={20} color={color} />}
    <Text variant="action" color={color} style={styles.label}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.row,
  },
  label: {flexShrink: 1},
});
