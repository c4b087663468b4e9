import type {FC, ReactNode} from 'react';
import {FlatList, type ListRenderItem, StyleSheet} from 'react-native';
import {Row, Text} from '../../components';
import {space} from '../../utils';
import {TutorialTarget} from '../Tutorial/TutorialTarget';
import type {Columns} from './columns';

interface StandingsProps {
  athleteIds: readonly string[];
  columns: Columns;
  renderRow: ListRenderItem<string>;
  /** Above the rows, and scrolls with them. */
  header: ReactNode;
}

const HEADINGS = {gap: 'Gap', best: 'Best'};
const keyOf = (athleteId: string): string => athleteId;

export const Standings: FC<StandingsProps> = ({
  athleteIds,
  columns: {leadHeading, leadWidth, beside, besideWidth},
  renderRow,
  header,
}) => (
  <FlatList
    data={athleteIds}
    keyExtractor={keyOf}
    renderItem={renderRow}
    initialNumToRender={12}
    windowSize={3}
    // On by default on Android, where it is reported to crash when rows move or unmount.
    removeClippedSubviews={false}
    keyboardShouldPersistTaps="handled"
    ListHeaderComponent={
      <TutorialTarget tip="live" style={styles.header}>
        {header}
        <Row aria-hidden gap={0} style={styles.headings}>
          <Text variant="small" color="quiet" style={styles.athlete}>
            Athlete
          </Text>
          {[leadHeading, ...beside.map(metric => HEADINGS[metric])].map(
            (heading, index) => (
              <Text
                key={heading}
                variant="small"
                color="quiet"
                align="right"
                style={{minWidth: index === 0 ? leadWidth : besideWidth}}>
                {heading}
              </Text>
            ),
          )}
        </Row>
      </TutorialTarget>
    }
  />
);

const styles = StyleSheet.create({
  header: {gap: space.sm},
  headings: {paddingLeft: 40, paddingRight: space.sm, paddingBottom: 2},
  athlete: {flex: 1},
});
