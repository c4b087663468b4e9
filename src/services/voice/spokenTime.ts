import {countOf, formatTime} from '../../../domain/format';
import type {TimeFormat} from '../../../domain/model';

/** The time that the screen shows. A speech engine would read `01:12.34` as a time of day. */
export function spokenTime(
  timeMs: number,
  format: TimeFormat,
  resolutionMs: number,
): string {
  const [seconds = '', minutes, hours] = formatTime(
    timeMs,
    format,
    resolutionMs,
  )
    .split(':')
    .reverse();
  return [
    Number(hours) && countOf(Number(hours), 'hour'),
    Number(minutes) && countOf(Number(minutes), 'minute'),
    seconds.replace(/^0(?=\d)/, ''),
  ]
    .filter(Boolean)
    .join(' ');
}
