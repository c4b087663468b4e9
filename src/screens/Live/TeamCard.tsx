import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../domain/format';
import {Card, Row, Text} from '../../components';
import {space} from '../../utils';
import {ElapsedContainer} from './ElapsedContainer';
import {LatestPassContainer} from './LatestPassContainer';
import {LiveChipsContainer} from './LiveChipsContainer';
import {StandingsContainer} from './StandingsContainer';
import type {Scene} from './useScene';

interface TeamCardProps {
  scene: Scene;
  /** Omits the heading and the status line, which `SidePanel` replaces. */
  compact: boolean;
  onOpenAthlete: (athleteId: string) => void;
}

export const TeamCard: FC<TeamCardProps> = ({compact, ...standings}) => {
  const {workout} = standings.scene;
  const {teamName, exercise, roster} = workout;
  return (
    <Card style={styles.card}>
      {!compact && (
        <Row style={styles.inset}>
          <View style={styles.titles}>
            <Text variant="heading" level={2} numberOfLines={1}>
              {teamName ?? 'Session'}
            </Text>
            <Text variant="caption" color="quiet" numberOfLines={2}>
              {exercise.name} · {countOf(roster.length, 'athlete')}
            </Text>
          </View>
          <ElapsedContainer workout={workout} align="right" />
        </Row>
      )}
      <LiveChipsContainer workout={workout} />
      <StandingsContainer {...standings} />
      {!compact && (
        <View style={styles.inset}>
          <LatestPassContainer />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1, gap: space.sm, padding: space.md},
  inset: {paddingHorizontal: space.sm},
  titles: {flex: 1},
});
