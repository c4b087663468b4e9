import {formatCount} from '../../../../domain/format';
import type {Report} from '../report';
import type {Markup} from './markup';
import {markup} from './markup';

/** The figures of the whole workout, over every lap that counts. */
export function summaryOf({format, standings, rows}: Report): Markup {
  const laps = rows.map(({lap}) => lap);
  if (laps.length === 0) {
    return markup`<p>No lap of this workout has a time that counts.</p>`;
  }
  const best = laps.reduce((a, b) => (b.lapMs < a.lapMs ? b : a));
  const slowest = laps.reduce((a, b) => (b.lapMs > a.lapMs ? b : a));
  const totalMs = laps.reduce((sumMs, {lapMs}) => sumMs + lapMs, 0);
  const allLaps = standings.reduce(
    (count, standing) => count + standing.laps.length,
    0,
  );
  const ofAll = allLaps > laps.length ? ` of ${formatCount(allLaps)}` : '';
  const tiles = Object.entries({
    Best: format.time(best.lapMs),
    Slowest: format.time(slowest.lapMs),
    Average: format.time(totalMs / laps.length),
    [`Top ${format.speedUnit}`]: format.speed(best.speedMps),
    'Laps counted': formatCount(laps.length) + ofAll,
    Distance: format.distanceWithUnit((best.distanceM ?? 0) * laps.length),
  });
  return markup`<div class="tiles">${tiles
    .filter(([, figure]) => figure)
    .map(
      ([label, figure]) => markup`<div><b>${figure}</b> ${label}</div>`,
    )}</div>`;
}
