import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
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
  columns: {leadWidth, beside, besideWidth},
  stopwatch,
  onPress,
}) => {
  const {format} = scene;
  const {standing, reading, gapMs} = now;
  const {athlete, rank, bestLap} = standing;
  const tone = rank === 1 ? 'best' : 'plain';
  return (
    <Inset
      tone={now.doubtfulLap ? 'attention' : tone}
      accessibilityHint="Opens their laps and their chip"
      style={styles.row}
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
      <View style={styles.fill}>
        <Row gap={0} style={styles.figures}>
          <Text variant="strong" numberOfLines={2} style={styles.fill}>
            {athlete.name}
          </Text>
          {reading && (
            <Cell
              value={format.time(reading.timeMs)}
              width={leadWidth}
              size={26}
            />
          )}
          {reading && beside.includes('gap') && (
            <Cell
              value={gapMs === 0 ? '–' : format.gap(gapMs)}
              width={besideWidth}
              size={14}
              color="quiet"
            />
          )}
          {reading && beside.includes('best') && (
            <Cell
              value={format.time(bestLap && bestLap.lapMs)}
              width={besideWidth}
              size={14}
              color={now.isAtBest ? 'good' : 'text'}
            />
          )}
        </Row>
        <View style={styles.facts}>
          {stopwatch}
          {factsOf(scene, now, beside).map(fact => (
            <FactText key={fact.metric} fact={fact} />
          ))}
          {now.doubtfulLap && (
            <DoubtMark lap={now.doubtfulLap} rules={scene.workout.exercise} />
          )}
        </View>
      </View>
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
    paddingBottom: 3,
    overflow: 'hidden',
  },
  rank: {alignItems: 'center', paddingTop: 3},
  fill: {flex: 1, minWidth: 0},
  figures: {minHeight: 33, marginBottom: -3},
  facts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
});
