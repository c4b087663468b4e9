import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {counts, type Lap} from '../../../domain/timing';
import {space} from '../../utils';
import {Figure} from '../base/Figure';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {intermediatesOf, showsIntermediates} from './lapColumns';
import type {LapTable} from './useLapTable';

interface IntermediatesProps {
  table: LapTable;
  lap: Lap;
}

/** A 100 m with a transmitter every ten metres still shows whole. */
const MOST_LINES = 10;
const LINES_WHEN_CUT = 3;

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
        <Row key={line.name} gap={0}>
          <Text variant="caption" color="quiet" style={styles.name}>
            {line.name}
            {speedOverflows &&
              line.speedMps !== null &&
              ` · ${format.speed(line.speedMps)}\u00a0${format.speedUnit}`}
          </Text>
          {columns.map(({heading, width, leads, ofSegment}) => (
            <Figure
              key={heading}
              size={14}
              weight={leads && leading ? 'bold' : 'regular'}
              color={leads && leading ? 'text' : 'quiet'}
              align="right"
              style={{width}}>
              {ofSegment?.(line)}
            </Figure>
          ))}
        </Row>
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
