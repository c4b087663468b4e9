import type {FC} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../utils';

/** A running track with one athlete at the line. */
export const Track: FC = () => {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={130} height={58} viewBox="0 0 130 58">
      <Rect width={130} height={58} rx={29} fill={colors.indigo} />
      <Rect
        x={8}
        y={8}
        width={114}
        height={42}
        rx={21}
        fill="none"
        stroke={colors.onHeader}
        strokeWidth={1.5}
      />
      <Rect x={16} y={16} width={98} height={26} rx={13} fill={colors.tint} />
      <Path d="M83 42v16" stroke={colors.onHeader} strokeWidth={3} />
      <Circle cx={70} cy={50} r={6} fill={colors.amber} />
    </Svg>
  );
};
