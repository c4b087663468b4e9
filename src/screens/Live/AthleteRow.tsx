import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatGapCell} from '../../../domain/format';
import {Figure, Inset, RankDisc, Row, sizeToFit, Text} from '../../components';
import {type ColorName, space} from '../../utils';
import type {Columns} from './columns';
import {factsOf} from './facts';
import {FactText} from './FactText';
import {Flash} from './Flash';
import {DoubtMark} from './Marks';
import type {AthleteNow} from './useAthleteNow';
import type {Scene} from './useScene';

interface AthleteRowProps {
  scene: Scene;
  now: AthleteNow;
  columns: Columns;
  stopwatch: ReactNode;
  onPress: () => void;
}

interface CellProps {
  value: string;
  width: number;
  size: number;
  color?: ColorName;
}

const Cell: FC<CellProps> = ({value, width, size, color}) => (
  <Figure
    size={Math.min(size, sizeToFit(value, width - space.xs))}
    weight={color === 'quiet' ? 'regular' : 'bold'}
    color={color}
    align="right"
    style={{minWidth: width}}>
    {value}
  </Figure>
);

export const AthleteRow: FC<AthleteRowProps> = ({
  scene,
  now,
  columns: {leadWidth, beside, besideWidth, isSingleLine},
  stopwatch,
  onPress,
}) => {
  const {format} = scene;
  const {standing, reading, gapMs} = now;
  const {athlete, rank, bestLap} = standing;
  const tone = rank === 1 ? 'best' : 'plain';

  const name = (
    <Text variant="strong" numberOfLines={2} style={[styles.fill, styles.name]}>
      {athlete.name}
    </Text>
  );
  const cells = reading && (
    <>
      <Cell value={format.time(reading.timeMs)} width={leadWidth} size={26} />
      {beside.includes('gap') && (
        <Cell
          value={formatGapCell(format, gapMs)}
          width={besideWidth}
          size={14}
          color="quiet"
        />
      )}
      {beside.includes('best') && (
        <Cell
          value={format.time(bestLap && bestLap.lapMs)}
          width={besideWidth}
          size={14}
          color={now.isAtBest ? 'good' : 'text'}
        />
      )}
    </>
  );
  // `stopwatch` shows the current rest; earlier rests are in the athlete's lap table.
  const facts = (
    <View style={[styles.facts, isSingleLine && styles.inlineFacts]}>
      {stopwatch}
      {factsOf(scene, now, [...beside, 'rest']).map(fact => (
        <FactText key={fact.metric} fact={fact} />
      ))}
      {now.doubtfulLap && (
        <DoubtMark lap={now.doubtfulLap} rules={scene.workout.exercise} />
      )}
    </View>
  );

  return (
    <Inset
      tone={now.doubtfulLap ? 'attention' : tone}
      accessibilityHint="Opens their laps and their chip"
      style={[styles.row, !isSingleLine && styles.twoLineRow]}
      onPress={onPress}>
      <Flash reading={reading} />
      <View style={styles.rank}>
        <RankDisc rank={rank} />
        {now.hasPersonalBest && (
          <Figure role="img" aria-label="Personal best" size={12} color="good">
            PB
          </Figure>
        )}
      </View>
      {isSingleLine ? (
        <Row gap={0} style={styles.fill}>
          {name}
          {facts}
          <Row
            gap={0}
            style={{minWidth: leadWidth + beside.length * besideWidth}}>
            {cells}
          </Row>
        </Row>
      ) : (
        <View style={styles.fill}>
          <Row gap={0} style={styles.figures}>
            {name}
            {cells}
          </Row>
          {facts}
        </View>
      )}
    </Inset>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.xs,
    paddingHorizontal: 6,
    overflow: 'hidden',
  },
  twoLineRow: {paddingBottom: 3},
  rank: {alignItems: 'center'},
  fill: {flex: 1, minWidth: 0},
  // Offsets the negative margin of `figures`, so that a second line does not touch `facts`.
  name: {paddingVertical: 3},
  figures: {minHeight: 33, marginBottom: -3},
  facts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
  inlineFacts: {flex: 1.5, paddingLeft: space.sm},
});
