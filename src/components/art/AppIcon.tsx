import type {FC} from 'react';
import Svg, {Rect} from 'react-native-svg';
import {useTheme} from '../../utils';
import {Mark} from './Mark';

interface AppIconProps {
  size?: number;
}

export const AppIcon: FC<AppIconProps> = ({size = 88}) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 512 512">
    <Rect width={512} height={512} rx={114} fill={useTheme().colors.header} />
    <Mark transform="translate(22 30) scale(0.89)" />
  </Svg>
);
