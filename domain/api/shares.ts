import {array, boolean, object, string} from 'yup';
import type {AthleteSummary, ExercisePlan, Workout} from '../model';
import {exercisePlanSchema} from '../validation/exercise';
import {workoutSchema} from '../validation/workout';
import type {User} from './account';
import {emailField} from './account';

const SHARE_KINDS = ['exercise', 'workout'] as const;
export type ShareKind = (typeof SHARE_KINDS)[number];

const SHARE_ANSWERS = ['accepted', 'dismissed'] as const;
export type ShareAnswer = (typeof SHARE_ANSWERS)[number];

export interface WorkoutPayload {
  workout: Workout;
  /** Its detections, packed. */
  batches: string[];
  withHeartRate: boolean;
}

export type ShareBody = {email: string} & (
  | {kind: 'exercise'; payload: ExercisePlan}
  | {kind: 'workout'; payload: WorkoutPayload}
);

export interface ExercisePreview extends Pick<
  ExercisePlan,
  'name' | 'sport' | 'mode' | 'segments'
> {
  kind: 'exercise';
}

export interface WorkoutPreview
  extends
    Pick<ExercisePlan, 'name' | 'sport' | 'mode'>,
    Pick<Workout, 'teamName' | 'localDate' | 'resolutionMs'> {
  kind: 'workout';
  athleteCount: number;
  /** The three lowest best times, in order. */
  leaders: (AthleteSummary & {name: string})[];
}

/** What a card in the inbox shows. */
export type SharePreview = ExercisePreview | WorkoutPreview;

export type InboxShare = SharePreview & {
  id: string;
  from: Pick<User, 'displayName' | 'email'>;
  /** Unix milliseconds. */
  createdAt: number;
};

export interface InboxReply {
  /** Newest first. */
  shares: InboxShare[];
}

export interface AnsweredShare {
  id: string;
  kind: ShareKind;
  state: ShareAnswer;
  /** The recipient's copy, which the next pull brings. Null for a dismissed share. */
  recordId: string | null;
}

/** What the sender fills in. */
export const recipientSchema = object({email: emailField});

export const shareSchema = recipientSchema.shape({
  kind: string().required().oneOf(SHARE_KINDS),
});

export const exerciseShareSchema = object({payload: exercisePlanSchema});

export const workoutShareSchema = object({
  payload: object({
    workout: workoutSchema,
    batches: array(string().required()).required(),
    withHeartRate: boolean().default(false),
  }),
});

/** An answered share is wiped, so there is no other list to ask for. */
export const inboxQuerySchema = object({state: string().oneOf(['pending'])});

export const answerSchema = object({
  state: string().required().oneOf(SHARE_ANSWERS),
});
