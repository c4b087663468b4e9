import type {FC} from 'react';
import {View} from 'react-native';
import {
  drawnCourse,
  typedDistance,
  withTypedDistance,
} from '../../../domain/courseDraft';
import {stopsOf} from '../../../domain/timing';
import {Icon, Text, Touchable, Transmitter} from '../../components';
import type {ExerciseForm} from '../../hooks/useExerciseForm';
import {makeStyles, size, space} from '../../utils';
import {DistanceInput} from './DistanceInput';

interface CourseStretchProps {
  form: ExerciseForm;
  /** The segments from this index up to, and without, `to`. */
  from: number;
  to: number;
  onTransmitter: (number: number) => void;
}

/** One row of the drawn course: transmitters, the track, and a distance under each segment. */
export const CourseStretch: FC<CourseStretchProps> = ({
  form: {formik, setCourse},
  from,
  to,
  onTransmitter,
}) => {
  const styles = useStyles();
  const {segments, unit} = formik.values;
  const course = drawnCourse(segments);
  const finishes = to === course.length;
  const roles = {0: ', start', [course.length]: ', finish'};

  const legs = course.slice(from, to).map((segment, offset) => {
    const path = `segments[${from + offset}].distanceM`;
    const {touched, error} = formik.getFieldMeta(path);
    return {
      segment,
      path,
      name: `${segment.fromTx} to ${segment.toTx}`,
      error: touched ? error : undefined,
    };
  });

  return (
    <View style={styles.stretch}>
      <View style={styles.transmitters}>
        {stopsOf(course.slice(from, to)).map((number, offset) =>
          offset < legs.length || finishes ? (
            <Touchable
              key={offset}
              aria-label={`Transmitter ${number}${roles[from + offset] ?? ''}`}
              style={styles.stop}
              onPress={() => onTransmitter(number)}>
              <Transmitter number={segments.length > 0 ? number : undefined} />
            </Touchable>
          ) : (
            // The next row starts with this one.
            <View key={offset} aria-hidden style={[styles.stop, styles.echo]}>
              <Transmitter number={number} />
            </View>
          ),
        )}
      </View>
      <View
        style={[
          styles.legs,
          styles.track,
          from === 0 && styles.start,
          finishes && styles.finish,
        ]}>
        {legs.map(({path}) => (
          <View key={path} style={[styles.leg, styles.line]}>
            <Icon name="chevron-triple-right" color="accentPale" />
          </View>
        ))}
        {finishes && <View style={styles.line} />}
      </View>
      <View style={styles.legs}>
        {legs.map(({segment, path, name, error}) => (
          <View key={path} style={styles.leg}>
            <DistanceInput
              label={`Distance from ${name}`}
              value={typedDistance(segment, unit)}
              unit={unit}
              error={error}
              onBlur={() => formik.setFieldTouched(path)}
              onChangeText={typed =>
                setCourse(
                  course.map(each =>
                    each === segment
                      ? withTypedDistance(each, typed, unit)
                      : each,
                  ),
                )
              }
            />
          </View>
        ))}
      </View>
      <View aria-live="polite">
        {legs.map(
          ({path, name, error}) =>
            error && (
              <Text key={path} variant="caption" color="danger" align="center">
                {legs.length > 1 ? `From ${name}: ${error}` : error}
              </Text>
            ),
        )}
      </View>
    </View>
  );
};

const LINE = 2;
const TRACK_RADIUS = 8;

const useStyles = makeStyles(colors => ({
  stretch: {marginBottom: space.sm},
  transmitters: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -4,
    zIndex: 1,
  },
  stop: {width: size.target, alignItems: 'center'},
  echo: {opacity: 0.35},
  legs: {flexDirection: 'row', paddingHorizontal: (size.target - LINE) / 2},
  leg: {flex: 1, alignItems: 'center', paddingHorizontal: 3},
  track: {marginBottom: 6, backgroundColor: colors.indigo},
  start: {
    borderTopLeftRadius: TRACK_RADIUS,
    borderBottomLeftRadius: TRACK_RADIUS,
  },
  finish: {
    borderTopRightRadius: TRACK_RADIUS,
    borderBottomRightRadius: TRACK_RADIUS,
  },
  line: {borderLeftWidth: LINE, borderColor: colors.onHeader},
}));
