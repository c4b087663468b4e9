import type {Athlete} from '../../../domain/model';

export const chipLabel = ({chipId}: Athlete): string =>
  chipId ? `Chip ${chipId}` : 'No chip';
