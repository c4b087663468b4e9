import {type FC, useContext} from 'react';
import {View} from 'react-native';
import {
  formatCount,
  type Formatter,
  getLapNoun,
  LAP_NOUN_LABELS,
} from '../../../domain/format';
import {totalsOf} from '../../../domain/history';
import type {TimingRules} from '../../../domain/model';
import type {AthleteFigures} from '../../../domain/timing';
import {Figure, PairedFigures, Row, Text} from '../../components';
import {makeStyles, space} from '../../utils';
import {InPaneContext} from '../Workouts/panes';
import {TimeTiles} from '../Workouts/TimeTiles';

interface KeyFiguresProps {
  athletes: readonly AthleteFigures[];
  exercise: TimingRules;
  format: Formatter;
}

export const KeyFigures: FC<KeyFiguresProps> = ({
  athletes,
  exercise,
  format,
}) => {
  const styles = useStyles();
  const inPane = useContext(InPaneContext);
  const {bestLap, slowestMs, averageMs, lapCount, distanceM} =
    totalsOf(athletes);
  if (!bestLap) {
    return null;
  }
  if (!inPane) {
    return (
      <TimeTiles bestMs={bestLap.lapMs} {...{slowestMs, averageMs, format}} />
    );
  }
  const rowCount = athletes.reduce(
    (sum, {latestLap}) => sum + (latestLap?.number ?? 0),
    0,
  );
  const lesser = [
    {label: 'Average', value: format.time(averageMs)},
    {label: `Top ${format.speedUnit}`, value: format.speed(bestLap.speedMps)},
    {
      label: `${LAP_NOUN_LABELS[getLapNoun(exercise)]}s counted`,
      value:
        formatCount(lapCount) +
        (lapCount < rowCount ? ` of ${formatCount(rowCount)}` : ''),
    },
    {label: 'Distance', value: format.distanceWithUnit(distanceM)},
  ].filter(({value}) => value);
  return (
    <>
      <PairedFigures
        left={{label: 'Slowest', value: format.time(slowestMs)}}
        right={{label: 'Best', value: format.time(bestLap.lapMs)}}
      />
      <Row wrap gap={0}>
        {lesser.map(({label, value}, index) => (
          <View
            key={label}
            accessible
            style={[styles.stat, index > 0 && styles.ruled]}>
            <Figure>{value}</Figure>
            <Text variant="caption" color="quiet">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </>
  );
};

const useStyles = makeStyles(colors => ({
  stat: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  ruled: {borderLeftWidth: 1, borderColor: colors.line},
}));
