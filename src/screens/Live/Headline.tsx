import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinDetails, lapName, METRIC_LABELS} from '../../../domain/format';
import type {Metric} from '../../../domain/model';
import {
  Figure,
  PairedFigures,
  RankDisc,
  Row,
  sizeToFit,
  Text,
  useCardWidth,
} from '../../components';
import {space, useLayout} from '../../utils';
import {factsOf} from './facts';
import {FactText} from './FactText';
import {getLiveLayout, type LiveLayout} from './liveLayout';
import {DoubtMark, PersonalBestMark} from './Marks';
import type {AthleteNow} from './useAthleteNow';
import type {Scene} from './useScene';

interface HeadlineProps {
  scene: Scene;
  now: AthleteNow;
  /** The metrics that the card around it shows. */
  without?: readonly Metric[];
}

const MAX_TIME_SIZES: Record<LiveLayout, number> = {
  portrait: 88,
  landscape: 88,
  twoColumns: 148,
};

/** One athlete's newest time, large, with the exercise's metrics. It goes inside a card. */
export const Headline: FC<HeadlineProps> = ({scene, now, without = []}) => {
  const [width, onLayout] = useCardWidth();
  const maxTimeSize = MAX_TIME_SIZES[getLiveLayout(useLayout())];
  const {format} = scene;
  const {exercise, roster} = scene.workout;
  const {standing, reading} = now;
  const {athlete, rank, bestLap} = standing;
  const shows = (metric: Metric): boolean => exercise.metrics.includes(metric);
  const time = format.time(reading && reading.timeMs);
  const isLapTime = reading?.timeMs === reading?.lap.lapMs;
  const about = [
    exercise.name,
    reading && lapName(reading.lap, exercise),
    reading && !isLapTime && METRIC_LABELS[reading.metric],
  ];
  const paired: Metric[] = shows('best') ? ['best', 'slowest'] : [];

  return (
    <>
      <View onLayout={onLayout}>
        <Row style={styles.centred}>
          {shows('ranking') && roster.length > 1 && rank !== null && (
            <RankDisc rank={rank} />
          )}
          <Text variant="title" level={2} align="center" style={styles.name}>
            {athlete.name}
          </Text>
        </Row>
        <Text variant="caption" color="quiet" align="center">
          {joinDetails(...about)}
        </Text>
        {reading ? (
          <Figure
            size={Math.min(maxTimeSize, sizeToFit(time, width))}
            align="center"
            style={styles.time}>
            {time}
          </Figure>
        ) : (
          <Text
            variant="display"
            color="quiet"
            align="center"
            style={styles.waiting}>
            No time yet
          </Text>
        )}
        <View style={[styles.centred, styles.facts]}>
          {factsOf(scene, now, [...without, ...paired]).map(fact => (
            <FactText key={fact.metric} fact={fact} large />
          ))}
          {now.doubtfulLap && (
            <DoubtMark lap={now.doubtfulLap} rules={exercise} />
          )}
          {now.hasPersonalBest && now.isAtBest && <PersonalBestMark />}
        </View>
      </View>
      {bestLap && shows('best') && (
        <PairedFigures
          left={
            shows('slowest')
              ? {label: 'Slowest', value: format.time(standing.slowestMs)}
              : {label: 'Average', value: format.time(standing.averageMs)}
          }
          right={{
            label:
              now.hasPersonalBest && !now.isAtBest ? 'Personal best' : 'Best',
            value: format.time(bestLap && bestLap.lapMs),
          }}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  centred: {justifyContent: 'center'},
  name: {flexShrink: 1},
  waiting: {paddingVertical: space.xl},
  time: {marginTop: -6, marginBottom: -10},
  facts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg},
});
