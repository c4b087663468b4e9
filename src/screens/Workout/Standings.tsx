import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  countOf,
  type Formatter,
  getLapNoun,
  joinDetails,
} from '../../../domain/format';
import type {ExercisePlan} from '../../../domain/model';
import {isDoubtful, type Standing, type Timing} from '../../../domain/timing';
import {Row, Text} from '../../components';
import {StandingRow} from '../../components/table';
import {space} from '../../utils';
import {type Surroundings, TablePage} from './TablePage';

interface StandingsProps extends Surroundings {
  exercise: ExercisePlan;
  format: Formatter;
  standings: readonly Standing[];
  timing: Timing;
  onAthlete: (athleteId: string) => void;
}

export const Standings: FC<StandingsProps> = ({
  exercise,
  format,
  standings,
  timing,
  onAthlete,
  ...surroundings
}) => {
  const noun = getLapNoun(exercise);
  const isRace = exercise.rankBy === 'total';

  function detailOf({athlete, lapCount, bestLap, medianMs}: Standing): string {
    if (!bestLap) {
      return 'No time';
    }
    const doubtful = timing
      .lapsOf(athlete.athleteId)
      .filter(lap => isDoubtful(lap, medianMs));
    return joinDetails(
      countOf(lapCount, noun),
      !isRace &&
        exercise.metrics.includes('speed') &&
        format.speedWithUnit(bestLap.speedMps),
      doubtful.length > 0 && `${doubtful.length} to check`,
    );
  }

  return (
    <TablePage
      {...surroundings}
      head={
        <Row style={styles.head}>
          <Text variant="strong" level={3}>
            Standings
          </Text>
          <Text variant="small" color="quiet">
            {isRace ? 'By total time' : `By best ${noun}`}
          </Text>
        </Row>
      }
      rows={standings}
      keyOf={({athlete}) => athlete.athleteId}
      renderRow={standing => (
        <View style={styles.row}>
          <StandingRow
            rank={standing.rank}
            name={standing.athlete.name}
            detail={detailOf(standing)}
            time={format.time(standing.rankedMs)}
            aside={format.gap(standing.gapMs || null)}
            onPress={() => onAthlete(standing.athlete.athleteId)}
          />
        </View>
      )}
      hint={`Tap an athlete to see and correct their ${noun}s.`}
    />
  );
};

const styles = StyleSheet.create({
  head: {justifyContent: 'space-between', paddingVertical: space.xs},
  row: {paddingBottom: space.xs},
});
