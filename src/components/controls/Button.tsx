import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {type IconName, radius, size, space, useTheme} from '../../utils';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {Touchable, type TouchableProps} from '../base/Touchable';
import {Spinner} from '../feedback/Spinner';

const VARIANTS = {
  primary: {ground: 'accent', edge: 'accent', ink: 'onAccent'},
  outline: {ground: 'card', edge: 'outline', ink: 'text'},
  dark: {ground: 'header', edge: 'header', ink: 'onHeader'},
  danger: {ground: 'card', edge: 'outline', ink: 'danger'},
  /** For the wash, where an outline is not needed. */
  plain: {ground: 'card', edge: 'card', ink: 'text'},
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner, and takes no press. */
  busy?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export const Button: FC<ButtonProps> = ({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  busy,
  grow,
  disabled,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const {ground, edge, ink} = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        {backgroundColor: colors[ground], borderColor: colors[edge]},
        (icon ?? trailingIcon) && styles.withIcon,
        grow && styles.grow,
        style,
      ]}>
      {busy ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="action" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={ink} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: size.outline,
  },
  withIcon: {paddingHorizontal: 10},
  grow: {flexGrow: 1},
  label: {flexShrink: 1, paddingHorizontal: 1},
});
