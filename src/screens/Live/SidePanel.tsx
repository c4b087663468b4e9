import type {FC, PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {Workout} from '../../../domain/model';
import {Card} from '../../components';
import {space} from '../../utils';
import {ElapsedContainer} from './ElapsedContainer';
import {LatestPassContainer} from './LatestPassContainer';

interface SidePanelProps extends PropsWithChildren {
  workout: Workout;
}

/** The session's status and its controls (`children`), beside the results in landscape. */
export const SidePanel: FC<SidePanelProps> = ({workout, children}) => (
  <Card style={styles.panel}>
    <ScrollView contentContainerStyle={styles.status}>
      {workout.roster.length > 1 && (
        <ElapsedContainer workout={workout} align="center" />
      )}
      <LatestPassContainer />
    </ScrollView>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  panel: {width: 150, gap: 6, padding: space.md},
  status: {gap: space.xs},
});
