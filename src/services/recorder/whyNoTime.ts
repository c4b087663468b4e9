import type {IgnoredPass} from './types';

/** What Live says of a pass that gave no time. */
export function whyNoTime({detection, athlete, reason}: IgnoredPass): string {
  const {chipId, transmitterId} = detection;
  const passed = `${athlete?.name ?? chipId} passed transmitter ${transmitterId}`;
  switch (reason) {
    case 'unknownChip':
      return `Chip ${chipId} belongs to nobody in this session`;
    case 'offCourse':
      return `Transmitter ${transmitterId} is not on this course`;
    case 'repeat':
    case 'bounce':
      return `${passed} twice within a second`;
    case 'noStart':
      return `${passed} without a start`;
    case 'startExpired':
      return `${passed} too long after the start`;
    case 'outOfOrder':
      return `${passed} out of order`;
  }
}
