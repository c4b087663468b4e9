import {type FC, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, G} from 'react-native-svg';
import {type IconName, makeStyles, radius, useTheme} from '../../utils';
import {Figure} from '../base/Figure';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {fittedSize} from './stat';

export interface MedallionProps {
  value?: string;
  icon?: IconName;
  label?: string;
  /** How much of the ring is filled, from 0 to 1. */
  progress: number;
}

const RING = 130;
const THICKNESS = 20;
const CORE = RING - 2 * THICKNESS;
const RIM = 12;
export const MEDALLION_SIZE = RING + 2 * RIM;

const PATH = {
  cx: RING / 2,
  cy: RING / 2,
  r: (RING - THICKNESS) / 2,
  fill: 'none',
  strokeWidth: THICKNESS,
};
const LENGTH = 2 * Math.PI * PATH.r;

const Arc = Animated.createAnimatedComponent(Circle);

export const Medallion: FC<MedallionProps> = ({
  value,
  icon,
  label,
  progress,
}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const unfilled = LENGTH * (1 - Math.min(1, progress));
  const offset = useSharedValue(unfilled);
  const sweep = useAnimatedProps(() => ({strokeDashoffset: offset.get()}));

  useEffect(() => offset.set(withTiming(unfilled)), [offset, unfilled]);

  return (
    <View accessible style={styles.rim}>
      <Svg aria-hidden width={RING} height={RING}>
        <Circle {...PATH} stroke={colors.grey} />
        {progress > 0 && (
          <G transform={`rotate(-90 ${PATH.cx} ${PATH.cy})`}>
            <Arc
              {...PATH}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[LENGTH, LENGTH]}
              animatedProps={sweep}
            />
          </G>
        )}
      </Svg>
      <View style={styles.core}>
        {icon && <Icon name={icon} size={30} color="onHeader" />}
        {value ? (
          <Figure
            size={fittedSize(value, 28, 4.8)}
            color="onHeader"
            allowFontScaling={false}>
            {value}
          </Figure>
        ) : null}
        {label ? (
          <Text
            variant="small"
            color="onHeader"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={styles.label}>
            {label}
          </Text>
        ) : null}
      </View>
    </View>
  );
};

const disc = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
} as const;

const useStyles = makeStyles(colors => ({
  rim: {
    ...disc,
    width: MEDALLION_SIZE,
    height: MEDALLION_SIZE,
    backgroundColor: colors.page,
  },
  core: {
    ...disc,
    position: 'absolute',
    width: CORE,
    height: CORE,
    backgroundColor: colors.header,
  },
  label: {maxWidth: CORE - 14, lineHeight: 15},
}));
