import {formatElapsed} from '../format';
import {niceTicks} from './ticks';
import type {ChartLabel, ChartSize, Drawing} from './types';

/** A generous average, since text cannot be measured here. */
const LETTER_WIDTH_EM = 0.6;
const FIRST_WIDE_LETTER = 0x2e80;
const AXIS_GAP = 6;
const TICK_GAPS = 5;

/** The plot area, with its grid and the figures of its axis. */
export interface Frame extends Drawing {
  left: number;
  right: number;
  top: number;
  bottom: number;
  fontSize: number;
  /** Values beyond the axis stop at its ends. */
  yOf(value: number): number;
}

export const px = (length: number): number => Math.round(length * 10) / 10;

export const textWidth = (text: string, fontSize: number): number =>
  Array.from(text).reduce(
    (ems, letter) =>
      ems + (letter.charCodeAt(0) < FIRST_WIDE_LETTER ? LETTER_WIDTH_EM : 1),
    0,
  ) * fontSize;

export function frameFor(
  [low, high]: [number, number],
  onClock: boolean,
  {width, height, fontSize}: ChartSize,
): Frame {
  const values = niceTicks(low, high, TICK_GAPS, onClock);
  const decimals = Math.max(
    ...values.map(value => String(value).split('.')[1]?.length ?? 0),
  );
  const ticks = values.map(value => {
    const figure = value.toFixed(decimals);
    return {
      value,
      text: onClock
        ? figure.replace(/^\d+/, formatElapsed(value * 1000))
        : figure,
    };
  });
  const left = px(
    Math.max(...ticks.map(({text}) => textWidth(text, fontSize))) +
      AXIS_GAP +
      2,
  );
  const top = fontSize * 1.8;
  const bottom = px(height - fontSize * 1.8);
  const yOf = (value: number): number =>
    px(
      bottom -
        (bottom - top) * Math.min(1, Math.max(0, (value - low) / (high - low))),
    );
  return {
    left,
    right: width,
    top,
    bottom,
    fontSize,
    yOf,
    shapes: [
      {
        role: 'grid',
        path: ticks
          .map(({value}) => `M${left} ${yOf(value)}H${width}`)
          .join(''),
      },
    ],
    labels: ticks.map(({value, text}) => ({
      role: 'axis',
      text,
      x: px(left - AXIS_GAP),
      y: px(yOf(value) + fontSize / 3),
      anchor: 'end',
    })),
  };
}

/** A label centred on `x`, or as near to it as stays inside the chart. */
export function centred(
  frame: Frame,
  {role, text, x, y}: Omit<ChartLabel, 'anchor'>,
): ChartLabel {
  const half = textWidth(text, frame.fontSize) / 2;
  const inside = Math.max(frame.left + half, Math.min(frame.right - half, x));
  return {role, text, x: px(inside), y: px(y), anchor: 'middle'};
}

export const underAxis = (frame: Frame, text: string, x: number): ChartLabel =>
  centred(frame, {
    role: 'axis',
    text,
    x,
    y: frame.bottom + frame.fontSize * 1.4,
  });

/** Whether labels that stand in one line, from left to right, keep clear of each other. */
export const keepClear = (labels: ChartLabel[], fontSize: number): boolean =>
  labels.every((label, index) => {
    const before = labels[index - 1];
    return (
      !before ||
      label.x - before.x >=
        textWidth(`${before.text} ${label.text}`, fontSize) / 2
    );
  });
