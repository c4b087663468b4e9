import type {FC, Ref} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import {size} from '../../utils';
import {pressOnSpace} from './keys';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  ref?: Ref<View>;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be pressed: it has a role, room for a thumb, and shows the press. */
export const Touchable: FC<TouchableProps> = ({
  role = 'button',
  disabled,
  onPress,
  style,
  ...props
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={() => onPress()}
    {...(role !== 'button' && !disabled && pressOnSpace(onPress))}
    {...props}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && !props['aria-busy'] && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: size.target, minWidth: size.target},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
