import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Workout} from '../../../domain/model';
import {Timing} from '../../../domain/timing';
import {useServices} from '../../core';

export function useResults(workout: Workout): {
  timing: Timing | undefined;
  error: Error | null;
} {
  const {store} = useServices();
  const {data, error} = useQuery({
    queryKey: ['summary', workout.id],
    queryFn: () => store.loadDetections(workout.id),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  return {
    timing: useMemo(() => data && new Timing(workout, data), [workout, data]),
    error,
  };
}
