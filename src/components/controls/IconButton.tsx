import type {FC} from 'react';
import {
  type ColorName,
  type IconName,
  makeStyles,
  radius,
  size,
} from '../../utils';
import {Icon} from '../base/Icon';
import {Touchable, type TouchableProps} from '../base/Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  outlined?: boolean;
}

export const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  color,
  iconSize,
  outlined,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, outlined && styles.outlined, style]}>
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  button: {
    width: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  outlined: {borderWidth: size.outline, borderColor: colors.outline},
}));
