import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Standing, totalsOf} from '../../../domain/timing';
import {
  EmptyState,
  Figure,
  fittedSize,
  PairedFigures,
  Row,
  Status,
  Text,
} from '../../components';
import {StandingRow} from '../../components/table';
import {RowList} from '../Corrections/RowList';
import type {Scene} from '../Live/useScene';
import {placingsOf} from './placings';
import {Podium} from './Podium';

interface ResultsProps {
  scene: Scene;
  standings: readonly Standing[];
}

const PODIUM_STEPS = 3;

export const Results: FC<ResultsProps> = ({scene, standings}) => {
  const {format, workout} = scene;
  const placings = placingsOf(scene, standings);
  const podium = placings.filter(({rank}) => rank).slice(0, PODIUM_STEPS);
  const [winner] = podium;
  const {bestMs, averageMs, slowestMs} = totalsOf(workout.summary);

  if (!winner) {
    return (
      <EmptyState
        title="No times were recorded"
        message="Nobody finished a lap. Check the chips and the transmitters before the next session."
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
          <Figure size={fittedSize(format.time(bestMs), 72, 6.5)}>
            {format.time(bestMs)}
          </Figure>
          <Row gap={16}>
            <Figure size={16} weight="regular" color="quiet">
              {winner.aside}
            </Figure>
            {winner.isPersonalBest && (
              <Status icon="trophy" color="good" label="Personal best" />
            )}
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
            />
          ))}
      </RowList>
      <PairedFigures
        left={{label: 'Average of all', value: format.time(averageMs)}}
        right={{label: 'Best', value: format.time(bestMs)}}
      />
    </>
  );
};

const styles = StyleSheet.create({
  solo: {alignItems: 'center'},
});
