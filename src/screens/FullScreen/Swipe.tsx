import type {FC, PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

interface SwipeProps extends PropsWithChildren {
  enabled: boolean;
  onSwipe: () => void;
}

const SLACK = 20;
const FAR_ENOUGH = 80;
const RESISTANCE = 3;

/** Its children lean after a finger that moves sideways. A glove can do this without aiming. */
export const Swipe: FC<SwipeProps> = ({enabled, onSwipe, children}) => {
  const lean = useSharedValue(0);
  const leaning = useAnimatedStyle(() => ({
    transform: [{translateX: lean.get()}],
  }));
  const pan = usePanGesture({
    enabled,
    activeOffsetX: [-SLACK, SLACK],
    onUpdate: ({translationX}) => {
      lean.set(translationX / RESISTANCE);
    },
    onDeactivate: ({translationX, canceled}) => {
      lean.set(withTiming(0));
      if (!canceled && Math.abs(translationX) >= FAR_ENOUGH) {
        scheduleOnRN(onSwipe);
      }
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.fill, leaning]}>{children}</Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
