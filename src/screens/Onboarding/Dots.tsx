import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  interpolateColor,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {Row} from '../../components';
import {radius, space, useTheme} from '../../utils';

interface DotProps {
  index: number;
  /** In pages, and between two while they move. */
  position: SharedValue<number>;
}

const SIZE = 8;
const CURRENT_WIDTH = 26;

const Dot: FC<DotProps> = ({index, position}) => {
  const {accent, outline} = useTheme().colors;
  const look = useAnimatedStyle(() => {
    const distance = Math.min(Math.abs(position.get() - index), 1);
    return {
      width: interpolate(distance, [0, 1], [CURRENT_WIDTH, SIZE]),
      backgroundColor: interpolateColor(distance, [0, 1], [accent, outline]),
    };
  });
  return <Animated.View style={[styles.dot, look]} />;
};

export const Dots: FC<DotProps & {count: number}> = ({
  count,
  index,
  position,
}) => (
  <Row
    accessible
    role="img"
    aria-label={`Step ${index + 1} of ${count}`}
    style={styles.dots}>
    {Array.from({length: count}, (_, at) => (
      <Dot key={at} index={at} position={position} />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  dots: {alignSelf: 'center', paddingVertical: space.sm},
  dot: {height: SIZE, borderRadius: radius.round},
});
