import {useMemo} from 'react';
import {createFormatter, type Formatter} from '../../domain/format';
import {RECEIVER_RESOLUTION_MS} from '../../domain/model';
import {useAppSelector} from '../core';
import {selectSettings} from '../screens/Settings/settings.slice';

/** Writes figures in the user's units. It is the same object until those change. */
export function useFormatter(
  resolutionMs: number = RECEIVER_RESOLUTION_MS,
): Formatter {
  const {timeFormat, distanceUnit, speedUnit} = useAppSelector(selectSettings);
  return useMemo(
    () => createFormatter({timeFormat, distanceUnit, speedUnit}, resolutionMs),
    [timeFormat, distanceUnit, speedUnit, resolutionMs],
  );
}
