import {useIsFocused} from '@react-navigation/native';
import {
  type FC,
  type PropsWithChildren,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {makeStyles, radius, space} from '../../utils';
import {TargetsContext} from './targets';
import type {TipName} from './tips';

interface TutorialTargetProps extends PropsWithChildren {
  tip: TipName;
  style?: StyleProp<ViewStyle>;
}

/** Marks what a tip of the tutorial points at. At any other time it is a plain view. */
export const TutorialTarget: FC<TutorialTargetProps> = ({
  tip,
  style,
  children,
}) => {
  const styles = useStyles();
  const view = useRef<View>(null);
  const {shown, offer} = useContext(TargetsContext) ?? {};
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && view.current) {
      return offer?.(tip, view.current);
    }
  }, [isFocused, offer, tip]);

  return (
    <View ref={view} collapsable={false} style={style}>
      {children}
      {shown === tip && (
        <View
          style={[styles.ring, tip === 'exercise' && styles.insideErrorLine]}
        />
      )}
    </View>
  );
};

const RING_GAP = space.xs + 2;

const useStyles = makeStyles(colors => ({
  ring: {
    position: 'absolute',
    inset: -RING_GAP,
    pointerEvents: 'none',
    borderRadius: radius.control + RING_GAP,
    borderWidth: 3,
    borderColor: colors.amber,
  },
  // A field ends in an empty line, which is kept for its error.
  insideErrorLine: {bottom: space.md},
}));
