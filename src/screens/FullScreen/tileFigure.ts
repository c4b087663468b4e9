import type {Formatter} from '../../../domain/format';
import type {TileMetric} from '../../../domain/model';
import type {Reading} from '../../../domain/timing';

export function tileFigure(
  reading: Reading | null,
  metric: TileMetric,
  format: Formatter,
): string {
  return metric === 'time'
    ? format.time(reading && reading.timeMs)
    : format.speed(reading && reading.speedMps);
}
