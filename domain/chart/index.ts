export * from './charts';
export * from './ticks';
export type {
  Chart,
  ChartLabel,
  ChartShape,
  ChartSize,
  ShapeRole,
} from './types';
