import {type FC, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {GradientStop} from '../../utils';

interface GradientProps {
  stops: GradientStop[];
  direction: 'down' | 'right';
}

/** Fills its parent, behind the parent's other children. */
export const Gradient: FC<GradientProps> = ({stops, direction}) => {
  const id = useId();
  const [x2, y2] = direction === 'down' ? [0, 1] : [1, 0];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={x2} y2={y2}>
            {stops.map(({offset, color, opacity = 1}) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};
