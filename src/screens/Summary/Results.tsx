import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {getLapNoun} from '../../../domain/format';
import {totalsOf} from '../../../domain/history';
import type {Standing} from '../../../domain/timing';
import {
  EmptyState,
  Figure,
  fittedSize,
  PairedFigures,
  Row,
  RowList,
  Text,
} from '../../components';
import {StandingRow} from '../../components/table';
import {PersonalBestMark} from '../Live/Marks';
import type {Scene} from '../Live/useScene';
import {placingsOf} from './placings';
import {Podium} from './Podium';

interface ResultsProps {
  scene: Scene;
  standings: readonly Standing[];
}

const PODIUM_STEPS = 3;

export const Results: FC<ResultsProps> = ({scene, standings}) => {
  const {format} = scene;
  const placings = placingsOf(scene, standings);
  const podium = placings.filter(({rank}) => rank).slice(0, PODIUM_STEPS);
  const [winner] = podium;
  const {bestLap, averageMs, slowestMs} = totalsOf(standings);
  const best = format.time(bestLap && bestLap.lapMs);

  if (!winner) {
    return (
      <EmptyState
        title="No times were recorded"
        message={`Nobody finished a ${getLapNoun(scene.workout.exercise)}. Check the chips and the transmitters before the next session.`}
      />
    );
  }
  if (placings.length === 1) {
    return (
      <>
        <View style={styles.solo}>
          <Text variant="small" color="quiet">
            Best time
          </Text>
          <Figure size={fittedSize(best, 72, 6.5)}>{best}</Figure>
          <Row gap={16}>
            <Figure size={16} weight="regular" color="quiet">
              {winner.aside}
            </Figure>
            {winner.isPersonalBest && <PersonalBestMark />}
          </Row>
        </View>
        <PairedFigures
          left={{label: 'Slowest', value: format.time(slowestMs)}}
          right={{label: 'Average', value: format.time(averageMs)}}
        />
      </>
    );
  }
  return (
    <>
      <RowList>
        <Podium placings={podium} />
        {placings
          .slice(podium.length)
          .map(({athleteId, isPersonalBest, ...row}) => (
            <StandingRow
              key={athleteId}
              {...row}
              time={row.time || '–'}
              detail={isPersonalBest ? 'Personal best' : undefined}
              detailColor="good"
            />
          ))}
      </RowList>
      <PairedFigures
        left={{label: 'Average of all', value: format.time(averageMs)}}
        right={{label: 'Best', value: best}}
      />
    </>
  );
};

const styles = StyleSheet.create({
  solo: {alignItems: 'center'},
});
