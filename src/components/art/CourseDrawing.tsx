import type {FC} from 'react';
import {View} from 'react-native';
import type {Segment} from '../../../domain/model';
import {makeStyles, space} from '../../utils';
import {Figure} from '../base/Figure';
import {Icon} from '../base/Icon';
import {Transmitter} from './Transmitter';

interface CourseDrawingProps {
  segments: readonly Segment[];
  /** A formatter's `distanceWithUnit`. */
  formatDistance: (distanceM: number | null) => string;
}

interface Leg {
  toTx?: number;
  length: string;
}

const ANY_LAP: Leg[] = [{length: 'One lap'}];

/** The transmitters in the order they are passed. A long course wraps. */
export const CourseDrawing: FC<CourseDrawingProps> = ({
  segments,
  formatDistance,
}) => {
  const styles = useStyles();
  const [first] = segments;
  const legs = first
    ? segments.map(({toTx, distanceM}) => ({
        toTx,
        length: formatDistance(distanceM),
      }))
    : ANY_LAP;
  const description = first
    ? `Course from transmitter ${first.fromTx}, ${legs.map(({toTx, length}) => `${length} to ${toTx}`.trim()).join(', ')}`
    : 'Laps on one transmitter';

  return (
    <View accessible role="img" aria-label={description} style={styles.course}>
      <Transmitter number={first?.fromTx} />
      {legs.map(({toTx, length}, index) => (
        <View key={index} style={styles.leg}>
          <View style={styles.arrow}>
            <Figure size={14} align="center">
              {length}
            </Figure>
            <View style={styles.head}>
              <Icon name="chevron-right" color="accent" />
            </View>
          </View>
          <Transmitter number={toTx} />
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  course: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm},
  leg: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    flexGrow: 1,
    minWidth: 88,
  },
  arrow: {
    flexGrow: 1,
    margin: space.xs,
    paddingBottom: space.xs,
    borderBottomWidth: 2,
    borderColor: colors.accent,
  },
  head: {position: 'absolute', right: -8, bottom: -12},
}));
