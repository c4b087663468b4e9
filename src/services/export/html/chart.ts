import {createLapChart, createTeamChart} from '../../../../domain/chart';
import {getLapNoun} from '../../../../domain/format';
import type {Report} from '../report';
import type {Markup} from './markup';
import {markup} from './markup';

const SIZE = {width: 700, height: 180, fontSize: 10};

export function renderChart({
  workout,
  format,
  standings,
}: Report): Markup | null {
  const lapNoun = getLapNoun(workout.exercise);
  const chart =
    standings.length > 1
      ? createTeamChart(standings, lapNoun, format, SIZE)
      : createLapChart(standings[0]?.laps ?? [], lapNoun, format, SIZE);
  if (!chart) {
    return null;
  }
  const {
    title,
    unit,
    lowerIsFaster,
    description,
    width,
    height,
    fontSize,
    shapes,
    labels,
  } = chart;
  const hasExcluded = shapes.some(({role}) => role === 'excluded');
  const paths = shapes.map(
    ({role, path}) => markup`<path class="${role}" d="${path}"/>`,
  );
  const texts = labels.map(
    ({role, text, x, y, anchor}) =>
      markup`<text class="${role}" x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  return markup`
    <h2>
      ${title} <small>${unit}${lowerIsFaster && ', lower is faster'}</small>
      ${hasExcluded && markup`<small class="key excluded">Excluded</small>`}
      <small class="key fastest">Fastest</small>
    </h2>
    <svg viewBox="0 0 ${width} ${height}" font-size="${fontSize}" role="img" aria-label="${description}">
      ${paths}${texts}
    </svg>`;
}
