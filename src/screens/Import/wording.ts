import {countOf, joinDetails} from '../../../domain/format';
import type {Athlete, Team} from '../../../domain/model';
import type {ImportPreview, Planned} from '../../services/import';
import {chipLabel} from '../Library/wording';

/** What saving would add or change, such as `30 athletes and 2 teams`. */
export const additionsOf = ({edits}: ImportPreview): string =>
  (['workout', 'athlete', 'team'] as const)
    .flatMap(kind => {
      const count = edits?.[kind]?.length;
      return count ? countOf(count, kind) : [];
    })
    .join(' and ');

const factsOf = (athlete: Athlete): string =>
  joinDetails(
    chipLabel(athlete),
    athlete.maxHr !== null && `max ${athlete.maxHr} bpm`,
  );

export const athleteDetail = (planned: Planned<Athlete>): string =>
  planned.status === 'changed'
    ? `${factsOf(planned.record)}\nBefore: ${factsOf(planned.before)}`
    : factsOf(planned.record);

export function teamDetail(planned: Planned<Team>): string {
  const size = planned.record.athleteIds.length;
  return joinDetails(
    countOf(size, 'athlete'),
    planned.status === 'changed' &&
      `${size - planned.before.athleteIds.length} joining`,
  );
}
