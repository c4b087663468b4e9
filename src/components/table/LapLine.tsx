import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {sameContent} from '../../../domain/model';
import {Figure} from '../base/Figure';
import {Icon} from '../base/Icon';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import type {LapStatus} from './lapStatus';
import {FIGURE_SIZE, MARK_SIZE} from './useLapTable';

export interface LapCell {
  heading: string;
  width: number;
  leads: boolean;
  text: string | undefined;
}

interface LapLineProps {
  name: string | null;
  rest: string | null;
  lapNumber: {value: number; width: number} | null;
  cells: LapCell[];
  status: LapStatus;
  isExcluded: boolean;
}

/** The first line of a `LapRow`. Props are compared by value, so a new lap re-renders no older line. */
export const LapLine = memo<LapLineProps>(
  ({name, rest, lapNumber, cells, status: {ink, note, mark}, isExcluded}) => (
    <Row gap={0} style={styles.line}>
      <View style={styles.name}>
        {name !== null && (
          <Text variant="strong" color={ink}>
            {name}
          </Text>
        )}
        {rest !== null && !isExcluded && (
          <Figure size={FIGURE_SIZE.small} weight="regular" color="quiet">
            {rest}
          </Figure>
        )}
        {note && (
          <Text variant="label" color={note.color}>
            {note.words}
          </Text>
        )}
      </View>
      {lapNumber && (
        <Figure
          size={FIGURE_SIZE.plain}
          weight="regular"
          color="quiet"
          align="right"
          style={{width: lapNumber.width}}>
          {lapNumber.value}
        </Figure>
      )}
      {cells.map(({heading, width, leads, text}) => (
        <Row key={heading} gap={2} style={[styles.cell, {width}]}>
          {leads && mark && (
            <Icon name={mark.icon} color={mark.color} size={MARK_SIZE} />
          )}
          <Figure
            size={FIGURE_SIZE[leads ? 'leading' : 'plain']}
            weight={leads && !isExcluded ? 'bold' : 'regular'}
            color={ink}
            style={leads && isExcluded && styles.struck}>
            {text}
          </Figure>
        </Row>
      ))}
    </Row>
  ),
  sameContent,
);

const styles = StyleSheet.create({
  line: {minHeight: 26},
  name: {flex: 1},
  cell: {justifyContent: 'flex-end'},
  struck: {textDecorationLine: 'line-through'},
});
