import type {TimeFormat} from '../model';
import {roundMs} from '../timing/rounding';

const pad = (value: number, digits = 2): string =>
  String(value).padStart(digits, '0');

/** `m:ss`, with hours in front from an hour on. */
export function clockFields(seconds: number, minuteDigits = 1): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const head =
    hours > 0 ? `${hours}:${pad(minutes)}` : pad(minutes, minuteDigits);
  return `${head}:${pad(seconds % 60)}`;
}

/** Rounds once, before cutting into fields, so that 59,990 ms is a minute and not `59.100`. */
export function formatTime(
  timeMs: number | null,
  format: TimeFormat,
  resolutionMs: number,
): string {
  if (timeMs === null) {
    return '';
  }
  const shownMs = roundMs(timeMs, resolutionMs);
  const seconds = Math.floor(shownMs / 1000);
  const fraction =
    resolutionMs % 10 === 0
      ? pad((shownMs % 1000) / 10)
      : pad(shownMs % 1000, 3);
  return `${format === 'ss.hh' ? seconds : clockFields(seconds, 2)}.${fraction}`;
}

/** A difference of two shown times, with its sign. */
export function formatGap(
  gapMs: number | null,
  format: TimeFormat,
  resolutionMs: number,
): string {
  return gapMs === null
    ? ''
    : `${gapMs < 0 ? '−' : '+'}${formatTime(Math.abs(gapMs), format, resolutionMs)}`;
}

/** A running clock, in the whole seconds that have passed. */
export const formatElapsed = (timeMs: number): string =>
  clockFields(Math.floor(Math.max(0, timeMs) / 1000));
