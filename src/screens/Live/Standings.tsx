import type {FC} from 'react';
import {
  FlatList,
  type LayoutChangeEvent,
  type ListRenderItem,
  StyleSheet,
  View,
} from 'react-native';
import {Row, Text} from '../../components';
import {space} from '../../utils';
import {TutorialTarget} from '../Tutorial/TutorialTarget';
import type {Columns} from './columns';
import {MissingPassesContainer} from './MissingPassesContainer';

interface StandingsProps {
  athleteIds: readonly string[];
  columns: Columns;
  renderRow: ListRenderItem<string>;
  onLayout: (event: LayoutChangeEvent) => void;
}

const HEADINGS = {gap: 'Gap', best: 'Best'};
const keyOf = (athleteId: string): string => athleteId;

/** The column headings are outside the list, so they stay visible while it scrolls. */
export const Standings: FC<StandingsProps> = ({
  athleteIds,
  columns: {leadHeading, leadWidth, beside, besideWidth},
  renderRow,
  onLayout,
}) => (
  <View style={styles.fill} onLayout={onLayout}>
    <TutorialTarget tip="live">
      <Row aria-hidden gap={0} style={styles.headings}>
        <Text variant="small" color="quiet" style={styles.fill}>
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
    <FlatList
      data={athleteIds}
      keyExtractor={keyOf}
      renderItem={renderRow}
      initialNumToRender={12}
      windowSize={3}
      // On by default on Android, where it is reported to crash when rows move or unmount.
      removeClippedSubviews={false}
      ListHeaderComponent={MissingPassesContainer}
    />
  </View>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  headings: {paddingLeft: 40, paddingRight: space.sm, paddingBottom: 2},
});
