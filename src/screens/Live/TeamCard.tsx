import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../domain/format';
import {Card, Row, Text} from '../../components';
import {space} from '../../utils';
import {TutorialTarget} from '../Tutorial/TutorialTarget';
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
  const header = (
    <>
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
    </>
  );
  const footer = compact ? null : (
    <TutorialTarget tip="live" style={[styles.inset, styles.footer]}>
      <LatestPassContainer />
    </TutorialTarget>
  );
  return (
    <Card style={styles.card}>
      <StandingsContainer {...standings} header={header} footer={footer} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1, padding: space.md},
  inset: {paddingHorizontal: space.sm},
  footer: {marginTop: space.sm},
  titles: {flex: 1},
});
