import type {FC, ReactElement} from 'react';
import {
  FlatList,
  type LayoutChangeEvent,
  type ListRenderItem,
  StyleSheet,
  View,
} from 'react-native';
import {Row, Text} from '../../components';
import {space, useIsLargeText} from '../../utils';
import type {Columns} from './columns';
import {MissingPassesContainer} from './MissingPassesContainer';

export interface StandingsProps {
  athleteIds: readonly string[];
  columns: Columns;
  renderRow: ListRenderItem<string>;
  header: ReactElement;
  footer: ReactElement | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

const HEADINGS = {gap: 'Gap', best: 'Best'};
const keyOf = (athleteId: string): string => athleteId;

const ColumnHeadings: FC<Columns> = ({
  leadHeading,
  leadWidth,
  beside,
  besideWidth,
}) => (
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
);

/** `header` and `footer` are fixed, except with large text, where they would leave no height for rows. */
export const Standings: FC<StandingsProps> = ({
  athleteIds,
  columns,
  renderRow,
  header,
  footer,
  onLayout,
}) => {
  const isLargeText = useIsLargeText();
  const fullHeader = (
    <View style={styles.header}>
      {header}
      <ColumnHeadings {...columns} />
    </View>
  );
  return (
    <View style={styles.fill} onLayout={onLayout}>
      {!isLargeText && fullHeader}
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
          <>
            {isLargeText && fullHeader}
            <MissingPassesContainer />
          </>
        }
        ListFooterComponent={isLargeText ? footer : null}
      />
      {!isLargeText && footer}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {gap: space.sm},
  headings: {paddingLeft: 40, paddingRight: space.sm, paddingBottom: 2},
});
