import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {type Detection, isRunning, type Workout} from '../../../domain/model';
import {useServices} from '../../core';

/** A finished workout's detections, read from the device and held only while a screen shows them. */
export function useDetections(
  workout: Workout | undefined,
): UseQueryResult<Detection[]> {
  const {store} = useServices();
  return useQuery({
    queryKey: ['detections', workout?.id, workout?.detectionCount],
    queryFn:
      workout && !isRunning(workout)
        ? () => store.loadDetections(workout.id)
        : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    structuralSharing: false,
  });
}
