import {memo} from 'react';
import {View} from 'react-native';
import type {Lap} from '../../../domain/timing';
import {makeStyles, radius, space} from '../../utils';
import {Figure} from '../base/Figure';
import {Inset} from '../cards/Inset';
import {Intermediates} from './Intermediates';
import type {LapColumn} from './lapColumns';
import {LapLine} from './LapLine';
import {getLapStatus} from './lapStatus';
import {FIGURE_SIZE, type LapTable, ROW_PADDING} from './useLapTable';

interface LapRowProps {
  table: LapTable;
  lap: Lap;
  /** Draws the laps of a run as one block, with a gap below it. For rows in their order, set without a gap. */
  joined?: boolean;
  onPress: (lap: Lap) => void;
}

const inWords = (columns: readonly LapColumn[], lap: Lap): string[] =>
  columns
    .map(column => {
      const figure = column.ofLap(lap);
      return figure && column.inWords(figure, lap);
    })
    .filter(Boolean);

export const LapRow = memo<LapRowProps>(({table, lap, joined, onPress}) => {
  const styles = useStyles();
  const {exercise, format, naming, columns, overflow} = table;
  const status = getLapStatus(lap, table.figures);

  const inRun = joined && naming === 'both';
  const opens = !inRun || lap.numberInRun === 1;
  const closes = !inRun || table.laps[lap.number]?.run !== lap.run;
  const name = naming === 'lap' ? `Lap ${lap.number}` : `Run ${lap.run}`;
  const rest =
    exercise.metrics.includes('rest') && lap.restMs !== null
      ? `Rest ${format.time(lap.restMs)}`
      : null;
  const more = inWords(
    overflow.filter(({once}) => !once),
    lap,
  );
  const spoken = [
    name,
    naming === 'both' && `lap ${lap.number}`,
    ...inWords(columns, lap),
    ...more,
    rest,
    status.note?.words ?? status.mark?.words,
  ];

  return (
    <View
      style={[
        styles.run,
        opens && styles.opening,
        closes && styles.closing,
        lap.excluded && styles.hollow,
        closes && joined && styles.gap,
      ]}>
      <Inset
        tone={status.tone}
        aria-label={spoken.filter(Boolean).join(', ')}
        style={styles.lap}
        onPress={() => onPress(lap)}>
        <LapLine
          name={opens ? name : null}
          rest={rest}
          lapNumber={
            naming === 'both'
              ? {value: lap.number, width: table.lapNumberWidth}
              : null
          }
          cells={columns.map(({heading, width, leads, ofLap}) => ({
            heading,
            width,
            leads,
            text: ofLap(lap),
          }))}
          status={status}
          isExcluded={lap.excluded !== null}
        />
        {more.length > 0 && (
          <Figure
            size={FIGURE_SIZE.small}
            weight="regular"
            color="quiet"
            align="right">
            {more.join('  ·  ')}
          </Figure>
        )}
        <Intermediates table={table} lap={lap} />
      </Inset>
    </View>
  );
});

const useStyles = makeStyles(colors => ({
  run: {backgroundColor: colors.inset},
  opening: {borderTopLeftRadius: radius.row, borderTopRightRadius: radius.row},
  closing: {
    borderBottomLeftRadius: radius.row,
    borderBottomRightRadius: radius.row,
  },
  gap: {marginBottom: space.xs},
  lap: {
    justifyContent: 'center',
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 2,
  },
  hollow: {paddingVertical: 1, backgroundColor: colors.card},
}));
