import type {FC} from 'react';
import type {Formatter} from '../../../domain/format';
import {StatTiles} from '../../components';

interface TimeTilesProps {
  bestMs: number;
  slowestMs: number | null;
  averageMs: number | null;
  format: Formatter;
}

export const TimeTiles: FC<TimeTilesProps> = ({
  bestMs,
  slowestMs,
  averageMs,
  format,
}) => (
  <StatTiles
    stats={[
      {label: 'Best', value: format.time(bestMs), best: true},
      {label: 'Slowest', value: format.time(slowestMs)},
      {label: 'Average', value: format.time(averageMs)},
    ]}
  />
);
