import {bindActionCreators} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {
  type Filters,
  filterWorkouts,
  spanAround,
  within,
} from '../../../domain/history';
import type {Stored, Workout} from '../../../domain/model';
import {
  selectLoaded,
  selectRecords,
  useAppDispatch,
  useAppSelector,
} from '../../core';
import {useToday} from '../../hooks/useToday';
import {type Browsing, selectBrowsing, workoutsSlice} from './workouts.slice';

export interface History extends Browsing {
  today: string;
  pageDay: string;
  /** Those that pass the filters, which the calendar marks. */
  matching: readonly Stored<Workout>[];
  /** Of those, the picked day's, or else all from the calendar's month backwards. */
  listed: readonly Stored<Workout>[];
  /** The last day listed, while the calendar shows a past month. */
  listedUntil: string | null;
  /** Older workouts are still being read. */
  loading: boolean;
  /** There is no workout at all, whatever the filters. */
  isEmpty: boolean;
  filtersChanged(changes: Partial<Filters>): void;
  dayPicked(day: string | null): void;
  pageTurned(day: string | null): void;
  foldToggled(): void;
  allCleared(): void;
}

/** The workouts as the calendar, the filters and the list show them. It reads no detection. */
export function useHistory(): History {
  const dispatch = useAppDispatch();
  const today = useToday();
  const browsing = useAppSelector(selectBrowsing);
  const workouts = useAppSelector(state => selectRecords(state, 'workout'));
  const loading = useAppSelector(selectLoaded) !== 'all';
  const {filters, pickedDay} = browsing;

  const pageDay = browsing.pageDay ?? today;
  const monthEnd = spanAround(pageDay, 'month').to;
  const listedUntil = monthEnd < today ? monthEnd : null;

  const matching = useMemo(
    () => filterWorkouts(workouts, filters, today),
    [workouts, filters, today],
  );
  const listed = useMemo(
    () => within(matching, {from: pickedDay, to: pickedDay ?? listedUntil}),
    [matching, pickedDay, listedUntil],
  );
  const actions = useMemo(
    () => bindActionCreators(workoutsSlice.actions, dispatch),
    [dispatch],
  );

  return {
    ...browsing,
    ...actions,
    today,
    pageDay,
    matching,
    listed,
    listedUntil,
    loading,
    isEmpty: !loading && workouts.length === 0,
  };
}
