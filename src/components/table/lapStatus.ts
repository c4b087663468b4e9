import type {AthleteFigures, Lap} from '../../../domain/timing';
import {isDoubtful} from '../../../domain/timing';
import type {ColorName, IconName} from '../../utils';
import type {InsetProps} from '../cards/Inset';

/** How a row stands out. Colour is never its only signal. */
export interface LapStatus {
  tone: InsetProps['tone'];
  ink: ColorName;
  note?: {words: string; color: ColorName};
  mark?: {icon: IconName; color: ColorName; words?: string};
}

export function getLapStatus(
  lap: Lap,
  {bestLap, latestLap, medianMs}: AthleteFigures,
): LapStatus {
  if (lap.excluded) {
    return {
      tone: 'excluded',
      ink: 'quiet',
      note: {words: 'Excluded', color: 'danger'},
    };
  }
  if (lap.lapMs === null) {
    const isUnfinished =
      lap.number === latestLap?.number && lap.splitMs === null;
    return {
      tone: 'plain',
      ink: 'quiet',
      note: {words: isUnfinished ? 'Not finished' : 'No time', color: 'quiet'},
    };
  }
  if (isDoubtful(lap, medianMs)) {
    return {
      tone: 'attention',
      ink: 'text',
      note: {words: 'Check this', color: 'text'},
      mark: {icon: 'alert-circle-outline', color: 'text'},
    };
  }
  return lap.number === bestLap?.number
    ? {
        tone: 'best',
        ink: 'text',
        mark: {icon: 'star', color: 'link', words: 'Best'},
      }
    : {tone: 'plain', ink: 'text'};
}
