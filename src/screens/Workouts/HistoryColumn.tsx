import {type FC, lazy, type ReactNode, Suspense, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, useLayout} from '../../utils';
import {CalendarCard} from './CalendarCard';
import {FilterBar} from './FilterBar';
import type {History} from './useHistory';
import {type Opening, WorkoutListContainer} from './WorkoutListContainer';

const FiltersSheet = lazy(async () => ({
  default: (await import('./filters/FiltersSheet')).FiltersSheet,
}));

interface HistoryColumnProps extends Opening {
  history: History;
  whenEmpty?: ReactNode;
}

/** On a lower screen an empty calendar starts folded, or it would hide the button that a newcomer needs. */
const ROOM_FOR_BOTH = 780;

/** The calendar, the filters and the cards, scrolling as one. */
export const HistoryColumn: FC<HistoryColumnProps> = ({
  history,
  whenEmpty,
  ...opening
}) => {
  const {gutter, height} = useLayout();
  const [sheet, setSheet] = useState<'unused' | 'open' | 'closed'>('unused');
  const isLow = height < ROOM_FOR_BOTH;
  return (
    <View style={[styles.column, {marginTop: -gutter}]}>
      <WorkoutListContainer
        {...opening}
        history={history}
        header={
          <View style={[styles.header, {paddingTop: gutter}]}>
            <CalendarCard
              history={
                history.isEmpty && isLow
                  ? {...history, folded: !history.folded}
                  : history
              }
            />
            {history.isEmpty ? (
              whenEmpty
            ) : (
              <FilterBar history={history} onOpen={() => setSheet('open')} />
            )}
          </View>
        }
      />
      {sheet !== 'unused' && (
        <Suspense>
          <FiltersSheet
            history={history}
            visible={sheet === 'open'}
            onClose={() => setSheet('closed')}
          />
        </Suspense>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  column: {flex: 1},
  header: {gap: space.md, paddingBottom: space.md},
});
