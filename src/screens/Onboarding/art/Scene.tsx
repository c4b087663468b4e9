import type {FC, PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useArtColors} from '../../../utils';

/**
 * The stadium behind every picture, 338 by 330. It fills its parent: the hills and the track run
 * on past both sides, so a wide frame shows more of them and crops nothing.
 */
export const Scene: FC<PropsWithChildren> = ({children}) => {
  const colors = useArtColors();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 338 330"
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}>
      <Circle cx={172} cy={150} r={104} fill={colors.sun} />
      <Path
        d="M22 70h52a11 11 0 0 0-9-17 16 16 0 0 0-30-1 10 10 0 0 0-13 18zM272 132h46a10 10 0 0 0-8-15 14 14 0 0 0-26-1 9 9 0 0 0-12 16zM206-12h64a13 13 0 0 0-11-21 20 20 0 0 0-37-1 12 12 0 0 0-16 22z"
        fill={colors.cloud}
      />
      <Path
        d="M-600 192q60 24 120 0t120 0 120 0 120 0 120 0q50-34 110-10t120-4 108 2 120 4 120-4 120 4 120-4 120 4V332H-600z"
        fill={colors.hills}
      />
      <Rect x={-600} y={206} width={1538} height={89} fill={colors.indigo} />
      <Path
        d="M-600 208H938M-600 230H938M-600 268H938M-600 294H938"
        stroke={colors.white}
        strokeWidth={2}
      />
      {children}
    </Svg>
  );
};
