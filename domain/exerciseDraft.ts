import type {SegmentDraft} from './courseDraft';
import {closed, drawnCourse, isFull, opened} from './courseDraft';
import type {Exercise, ExercisePlan, Metric, Sport, TimingMode} from './model';
import {METRICS} from './model';
import {sprintLimitS} from './templates';
import {isClosed, transmitterCount} from './timing/course';

/** An exercise in the editor, which keeps its mode and its course in agreement. */
export interface ExerciseDraft extends Omit<
  Exercise,
  'lapsPerRun' | 'restAfterS'
> {
  segments: SegmentDraft[];
  lapsPerRun: string;
  restAfterS: string;
}

export const LEADING_METRIC: Record<TimingMode, Metric> = {
  lap: 'lapTime',
  split: 'split',
  intermediate: 'intermediate',
};

const asTyped = (count: number | null): string => String(count ?? '');

export const blankPlan = (sport: Sport): ExercisePlan => ({
  name: '',
  sport,
  mode: 'split',
  segments: [{fromTx: 1, toTx: 2, distanceM: null}],
  metrics: ['lapTime', 'split', 'best', 'gap', 'speed', 'ranking'],
  rankBy: 'best',
  lapsPerRun: null,
  restAfterS: null,
});

export const draftOf = (exercise: Exercise): ExerciseDraft => ({
  ...exercise,
  lapsPerRun: asTyped(exercise.lapsPerRun),
  restAfterS: asTyped(exercise.restAfterS),
});

export const withMetric = (
  metrics: readonly Metric[],
  metric: Metric,
  shown: boolean,
): Metric[] =>
  METRICS.filter(each => (each === metric ? shown : metrics.includes(each)));

const hasSprintLimit = ({restAfterS, segments}: ExerciseDraft): boolean =>
  restAfterS === asTyped(sprintLimitS(segments));

function modeFor(wanted: TimingMode, course: SegmentDraft[]): TimingMode {
  if (wanted === 'lap' && !isClosed(course)) {
    return 'split';
  }
  return wanted === 'intermediate' && transmitterCount(course) < 2
    ? 'lap'
    : wanted;
}

function courseFor(mode: TimingMode, course: SegmentDraft[]): SegmentDraft[] {
  if (modeFor(mode, course) === mode || isFull(course)) {
    return course;
  }
  if (mode === 'intermediate') {
    return opened(drawnCourse(course));
  }
  return course.length > 1
    ? closed(course)
    : course.map(only => ({...only, toTx: only.fromTx}));
}

/**
 * A ready sprint's time limit follows its distance until the user sets another: left at 30 s, a
 * 30 m sprint that is made 300 m would time nobody.
 */
export function withCourse(
  draft: ExerciseDraft,
  segments: SegmentDraft[],
  original: ExerciseDraft,
): ExerciseDraft {
  const limitFollows =
    original.restAfterS !== '' &&
    hasSprintLimit(original) &&
    hasSprintLimit(draft);
  return {
    ...draft,
    segments,
    mode: modeFor(draft.mode, segments),
    lapsPerRun: isClosed(segments) ? draft.lapsPerRun : '',
    restAfterS: limitFollows
      ? asTyped(sprintLimitS(segments))
      : draft.restAfterS,
  };
}

/** Reshapes a course that the mode cannot time, and shows the figure that the mode leads with. */
export const withMode = (
  draft: ExerciseDraft,
  mode: TimingMode,
  original: ExerciseDraft,
): ExerciseDraft => ({
  ...withCourse(draft, courseFor(mode, draft.segments), original),
  mode,
  metrics: withMetric(draft.metrics, LEADING_METRIC[mode], true),
});
