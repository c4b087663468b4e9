import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {FC} from 'react';
import {type ColorName, type IconName, useTheme} from '../../utils';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For an icon that says something which no text beside it does. */
  label?: string;
}

export const Icon: FC<IconProps> = ({
  name,
  size = 22,
  color = 'text',
  label,
}) => (
  <MaterialDesignIcons
    name={name}
    size={size}
    color={useTheme().colors[color]}
    {...(label ? {role: 'img', 'aria-label': label} : {'aria-hidden': true})}
  />
);
