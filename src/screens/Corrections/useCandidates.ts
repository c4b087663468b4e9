import {useMemo} from 'react';
import type {RosterEntry} from '../../../domain/model';
import {selectRecords, useAppSelector} from '../../core';
import type {Candidate} from './AthletePickerSheet';

/** Whom a run or a chip can go to: the chip's owner in the library, the roster, then the rest. */
export function useCandidates(
  roster: readonly RosterEntry[],
  chipId?: string | null,
): Candidate[] {
  const library = useAppSelector(state => selectRecords(state, 'athlete'));
  return useMemo(() => {
    const present = new Set(roster.map(({athleteId}) => athleteId));
    const candidates: Candidate[] = [
      ...roster.map(athlete => ({athlete, detail: 'In this workout'})),
      ...library
        .filter(({id}) => !present.has(id))
        // Without their chip of today, which may have been another's on the day.
        .map(({id, name, maxHr}) => ({
          athlete: {athleteId: id, name, chipId: null, maxHr},
          detail: 'From your library',
        })),
    ];
    const ownerId = chipId && library.find(each => each.chipId === chipId)?.id;
    const owner = candidates.find(({athlete}) => athlete.athleteId === ownerId);
    return owner
      ? [
          {...owner, detail: 'This is their chip'},
          ...candidates.filter(candidate => candidate !== owner),
        ]
      : candidates;
  }, [roster, library, chipId]);
}
