import {type FC, type ReactNode, useEffect, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {makeStyles, radius, space, useLayout} from '../../utils';
import {Dots} from './Dots';

interface CarouselProps {
  pages: readonly {key: string; picture: ReactNode; words: ReactNode}[];
  index: number;
  onTurn: (index: number) => void;
}

const GLIDE = {duration: 280, easing: Easing.out(Easing.cubic)};
/** A flick counts as a drag that went on for this long. */
const FLICK_S = 0.2;
/** Both in pages. */
const TURN_FROM = 0.25;
const OVERDRAG = 0.12;

export const Carousel: FC<CarouselProps> = ({pages, index, onTurn}) => {
  const styles = useStyles();
  const [width, setWidth] = useState(useLayout().width);
  const position = useSharedValue(index);
  const last = pages.length - 1;

  useEffect(() => {
    position.set(withTiming(index, GLIDE));
  }, [position, index]);

  const swipe = usePanGesture({
    activeOffsetX: [-10, 10],
    failOffsetY: [-20, 20],
    onUpdate: ({translationX}) => {
      'worklet';
      position.set(
        clamp(index - translationX / width, -OVERDRAG, last + OVERDRAG),
      );
    },
    onDeactivate: ({translationX, velocityX}) => {
      'worklet';
      const dragged = -(translationX + velocityX * FLICK_S) / width;
      const step = Math.abs(dragged) > TURN_FROM ? Math.sign(dragged) : 0;
      const landing = clamp(index + step, 0, last);
      position.set(withTiming(landing, GLIDE));
      scheduleOnRN(onTurn, landing);
    },
  });
  const shift = useAnimatedStyle(() => ({
    transform: [{translateX: -position.get() * width}],
  }));

  // Two strips, so that every picture has the same height however long its words are.
  return (
    <>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          style={styles.window}
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
          <Animated.View
            aria-hidden
            style={[styles.strip, styles.pictures, shift]}>
            {pages.map(({key, picture}) => (
              <View key={key} style={styles.page}>
                <View style={styles.frame}>{picture}</View>
              </View>
            ))}
          </Animated.View>
          <Animated.View aria-live="polite" style={[styles.strip, shift]}>
            {pages.map(({key, words}, at) => (
              <View key={key} aria-hidden={at !== index} style={styles.page}>
                {words}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <Dots count={pages.length} {...{index, position}} />
    </>
  );
};

const useStyles = makeStyles(colors => ({
  window: {
    flexGrow: 1,
    gap: space.xl,
    marginHorizontal: -space.lg,
    overflow: 'hidden',
  },
  strip: {flexDirection: 'row'},
  pictures: {flexGrow: 1, minHeight: 130},
  page: {width: '100%', paddingHorizontal: space.lg},
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.tint,
  },
}));
