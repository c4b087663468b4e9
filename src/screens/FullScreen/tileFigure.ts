import type {Formatter} from '../../../domain/format';
import type {TileMetric} from '../../../domain/model';
import type {Reading} from '../../../domain/timing';

export function tileFigure(
  reading: Reading | null,
  metric: TileMetric,
  format: Formatter,
): string {
  const figure =
    reading &&
    (metric === 'time'
      ? format.time(reading.timeMs)
      : format.speed(reading.speedMps));
  return figure || '–.––';
}
