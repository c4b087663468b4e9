import type {FC, PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {countOf} from '../../../domain/format';
import {Screen, Text} from '../../components';
import {radius, space, useLayout} from '../../utils';
import {activeFilters, calendarFilter} from './activeFilters';
import {CalendarCard} from './CalendarCard';
import {FiltersCard} from './filters/FiltersCard';
import {HistoryColumn} from './HistoryColumn';
import {InPaneContext, usePaneCount} from './panes';
import type {History} from './useHistory';
import {type Opening, WorkoutListContainer} from './WorkoutListContainer';

interface PanesViewProps extends Opening, PropsWithChildren {
  history: History;
}

const ListHeading: FC<Pick<PanesViewProps, 'history'>> = ({history}) => {
  const otherwise =
    activeFilters(history).length > 0 ? 'Filtered workouts' : 'All workouts';
  return (
    <View style={styles.heading}>
      <Text variant="title" color="onHeader" level={2}>
        {calendarFilter(history)?.label ?? otherwise}
      </Text>
      <Text variant="small" color="onHeader" aria-live="polite">
        {history.loading
          ? 'Newest first'
          : `${countOf(history.listed.length, 'workout')}, newest first`}
      </Text>
    </View>
  );
};

/** A wide window's Workouts: the calendar and the list, and its children beside them. */
export const PanesView: FC<PanesViewProps> = ({children, ...list}) => {
  const {history} = list;
  const {gutter} = useLayout();
  const hasThree = usePaneCount() === 3;
  return (
    <Screen title="Workouts" scroll={false} fullWidth>
      <View style={styles.panes}>
        <View style={styles.calendar}>
          {hasThree ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={{marginVertical: -gutter}}
              contentContainerStyle={[styles.cards, {paddingVertical: gutter}]}>
              <CalendarCard history={history} />
              {!history.isEmpty && <FiltersCard history={history} />}
            </ScrollView>
          ) : (
            <HistoryColumn {...list} />
          )}
        </View>
        {hasThree && !history.isEmpty && (
          <View style={styles.list}>
            <ListHeading history={history} />
            <WorkoutListContainer {...list} />
          </View>
        )}
        <View role="region" aria-label="Open workout" style={styles.detail}>
          <InPaneContext value>{children}</InPaneContext>
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    gap: space.xl,
    width: '100%',
    maxWidth: 1640,
    alignSelf: 'center',
  },
  calendar: {width: 360},
  cards: {flexGrow: 1, gap: space.xl},
  list: {width: 340},
  heading: {minHeight: 77, paddingTop: space.sm},
  detail: {flex: 1, overflow: 'hidden', borderRadius: radius.card},
});
