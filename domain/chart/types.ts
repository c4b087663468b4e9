export interface ChartSize {
  width: number;
  height: number;
  /** Of every label. Room is kept for it, and labels that would collide are dropped. */
  fontSize: number;
}

/**
 * `lap`, `fastest` and `range` are filled. `grid` and `trend` are stroked, and `excluded` is
 * stroked with dashes.
 */
export type ShapeRole =
  'grid' | 'lap' | 'fastest' | 'excluded' | 'range' | 'trend';

export interface ChartShape {
  role: ShapeRole;
  /** SVG path data. */
  path: string;
}

export interface ChartLabel {
  role: 'axis' | 'lap' | 'fastest' | 'excluded';
  text: string;
  x: number;
  /** Of the baseline. */
  y: number;
  anchor: 'middle' | 'end';
}

export interface Drawing {
  /** In the order to paint them. */
  shapes: ChartShape[];
  labels: ChartLabel[];
}

/** All that a renderer needs but colours. */
export interface Chart extends Drawing, ChartSize {
  title: string;
  unit: string;
  lowerIsFaster: boolean;
  /** The chart in a sentence, for screen readers. */
  description: string;
}

/** One place along the chart. Neighbours with the same `group` stand together under one name. */
export interface Point {
  /** In the unit of the axis. Null for a lap without a time, which leaves its place empty. */
  value: number | null;
  role: 'lap' | 'fastest' | 'excluded';
  group: number;
}

export interface Series {
  points: Point[];
  /** The value of a point, as the tables write it. */
  figureAt(index: number): string;
  /** What to call a point's group: from the longest form to the shortest. */
  namesAt(index: number): [full: string, short: string, ...shorter: string[]];
}
