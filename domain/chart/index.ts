export * from './charts';
export * from './ticks';
export type {Chart, ChartSize, ShapeRole} from './types';
