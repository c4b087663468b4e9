import {type FC, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {sameContent} from '../../../domain/model';
import {counts, type Lap} from '../../../domain/timing';
import {space} from '../../utils';
import {Figure} from '../base/Figure';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {intermediatesOf, showsIntermediates} from './lapColumns';
import type {LapCell} from './LapLine';
import type {LapTable} from './useLapTable';

interface IntermediatesProps {
  table: LapTable;
  lap: Lap;
}

/** A 100 m with a transmitter every ten metres still shows whole. */
const MOST_LINES = 10;
const LINES_WHEN_CUT = 3;

/** Props are compared by value, as in `LapLine`. */
const SegmentLine = memo<{name: string; cells: LapCell[]}>(
  ({name, cells}) => (
    <Row gap={0}>
      <Text variant="caption" color="quiet" style={styles.name}>
        {name}
      </Text>
      {cells.map(({heading, width, leads, text}) => (
        <Figure
          key={heading}
          size={14}
          weight={leads ? 'bold' : 'regular'}
          color={leads ? 'text' : 'quiet'}
          align="right"
          style={{width}}>
          {text}
        </Figure>
      ))}
    </Row>
  ),
  sameContent,
);

/** A lap's segments, in the columns of its table. */
export const Intermediates: FC<IntermediatesProps> = ({
  table: {exercise, format, columns, overflow},
  lap,
}) => {
  const {segments, mode} = exercise;
  if (segments.length < 2 || !showsIntermediates(exercise)) {
    return null;
  }
  const isCut = segments.length > MOST_LINES;
  const lines = intermediatesOf(
    lap,
    isCut ? segments.slice(0, LINES_WHEN_CUT) : segments,
  );
  const leading = mode === 'intermediate' && counts(lap);
  const speedOverflows = overflow.some(
    ({heading}) => heading === format.speedUnit,
  );
  return (
    <View style={styles.lines}>
      {lines.map(line => (
        <SegmentLine
          key={line.name}
          name={
            speedOverflows && line.speedMps !== null
              ? `${line.name} · ${format.speed(line.speedMps)}\u00a0${format.speedUnit}`
              : line.name
          }
          cells={columns.map(({heading, width, leads, ofSegment}) => ({
            heading,
            width,
            leads: leads && leading,
            text: ofSegment?.(line),
          }))}
        />
      ))}
      {isCut && (
        <Text variant="label" color="link">
          See all {segments.length} intermediates
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  lines: {gap: 2, paddingBottom: space.xs},
  name: {flex: 1},
});
