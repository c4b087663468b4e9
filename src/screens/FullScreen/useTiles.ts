import {useState} from 'react';
import type {TileMetric} from '../../../domain/model';
import {readingOf} from '../../../domain/timing';
import {useAppSelector} from '../../core';
import {selectStanding} from '../Live/live.slice';
import type {Scene} from '../Live/useScene';
import {chooseTiles, type TileWishes} from './chooseTiles';
import {tileFigure} from './tileFigure';

export interface Tiles {
  athleteIds: readonly string[];
  /** The shape of their longest figure, such as `00.00`. All tiles share the size that fits it. */
  longest: string;
}

export function useTiles(
  {workout: {exercise, roster}, format}: Scene,
  metric: TileMetric,
  wishes: Pick<TileWishes, 'count' | 'pinnedIds'>,
): Tiles {
  const latestFinisherIds = useAppSelector(({live}) => live?.latestFinisherIds);
  const [shownIds, setShownIds] = useState<readonly string[]>([]);
  const athleteIds = chooseTiles(shownIds, {
    ...wishes,
    rosterIds: roster.map(({athleteId}) => athleteId),
    latestFinisherIds: latestFinisherIds ?? [],
  });
  if (athleteIds !== shownIds) {
    setShownIds(athleteIds);
  }

  const longest = useAppSelector(state =>
    athleteIds
      .flatMap(id => selectStanding(state, id) ?? [])
      .map(standing =>
        tileFigure(readingOf(exercise, standing), metric, format),
      )
      .reduce((a, b) => (b.length > a.length ? b : a), '0.00')
      .replace(/\d/g, '0'),
  );
  return {athleteIds, longest};
}
