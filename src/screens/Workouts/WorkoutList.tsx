import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type FC, type ReactNode, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Stored, Units, Workout} from '../../../domain/model';
import {Button, Card, EmptyState, Skeleton} from '../../components';
import {space, useLayout} from '../../utils';
import type {History} from './useHistory';
import {WorkoutCard} from './WorkoutCard';

interface WorkoutListProps {
  history: History;
  units: Units;
  openId?: string;
  /** Scrolls away above the cards. */
  header?: ReactNode;
  onOpen: (workout: Workout) => void;
}

const idOf = ({id}: Workout): string => id;
const shapeOf = ({roster}: Workout): string =>
  roster.length > 1 ? 'team' : 'solo';

export const WorkoutList: FC<WorkoutListProps> = ({
  history,
  units,
  openId,
  header,
  onOpen,
}) => {
  const {listed, loading, isEmpty, today, filters, pickedDay, listedUntil} =
    history;
  const {gutter} = useLayout();
  const list = useRef<FlashListRef<Stored<Workout>>>(null);

  // Where the calendar and the filters stand beside the list, a new choice starts it afresh.
  const standsAlone = !header;
  useEffect(() => {
    if (standsAlone) {
      list.current?.scrollToOffset({offset: 0});
    }
  }, [standsAlone, filters, pickedDay, listedUntil]);

  return (
    <View
      role="region"
      aria-label="List of workouts"
      style={[styles.list, {marginBottom: -gutter}]}>
      <FlashList
        ref={list}
        data={listed}
        keyExtractor={idOf}
        getItemType={shapeOf}
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => (
          <View style={styles.item}>
            <WorkoutCard
              workout={item}
              units={units}
              today={today}
              current={item.id === openId}
              onPress={onOpen}
            />
          </View>
        )}
        ListHeaderComponent={<>{header}</>}
        ListFooterComponent={
          <>
            {(loading || (listed.length === 0 && !isEmpty)) && (
              <View style={styles.item}>
                <Card>
                  {loading ? (
                    <Skeleton heading rowHeight={34} />
                  ) : (
                    <EmptyState
                      icon="magnify"
                      title="No workouts match"
                      message="Pick another day, or take a filter away.">
                      <Button
                        variant="outline"
                        label="Show all workouts"
                        onPress={history.allCleared}
                      />
                    </EmptyState>
                  )}
                </Card>
              </View>
            )}
          </>
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: {flex: 1},
  item: {paddingBottom: space.xl},
});
