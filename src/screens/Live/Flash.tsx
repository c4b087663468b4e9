import {type FC, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {passKey} from '../../../domain/model';
import type {Reading} from '../../../domain/timing';
import {makeStyles} from '../../utils';

interface FlashProps {
  reading: Reading | null;
}

const BRIGHTEST = 0.3;
const FADE_MS = 900;

/** Lights up its parent, which must clip it, whenever a new time arrives. */
export const Flash: FC<FlashProps> = ({reading}) => {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const glow = useAnimatedStyle(() => ({opacity: opacity.get()}));
  const pass = reading && passKey(reading.lap.pass);
  const flashed = useRef(pass);

  useEffect(() => {
    if (pass !== flashed.current) {
      flashed.current = pass;
      opacity.set(
        withSequence(
          withTiming(BRIGHTEST, {duration: 0}),
          withTiming(0, {duration: FADE_MS}),
        ),
      );
    }
  }, [opacity, pass]);

  return <Animated.View style={[styles.flash, glow]} />;
};

const useStyles = makeStyles(colors => ({
  flash: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    backgroundColor: colors.accent,
  },
}));
