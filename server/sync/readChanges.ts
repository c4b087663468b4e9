import {setImmediate as nextTurn} from 'node:timers/promises';
import {boolean, mixed, number, object, string} from 'yup';
import type {Schema} from 'yup';
import type {PushedChange, PushResult} from '../../domain/api';
import {ApiError, createExpander} from '../../domain/api';
import type {AnyRecord, RecordKind} from '../../domain/model';
import {isWorkout, RECORD_KINDS, sameContent} from '../../domain/model';
import {checkBatches, PackingError} from '../../domain/packing';
import {
  athleteSchema,
  exerciseSchema,
  idField,
  teamSchema,
  wholeNumberField,
  workoutSchema,
} from '../../domain/validation';
import {parse, unreadable} from '../http/parse';
import {createSizeGuard} from '../http/sizeGuard';

export interface Change extends Omit<PushedChange, 'deleted' | 'data'> {
  data: AnyRecord | null;
  /** The schema tidied the data, so the device has to be told what was stored. */
  tidied?: boolean;
}

export type Refusal = Extract<PushResult, {outcome: 'refused'}>;

export const refusal = (reason: string): Refusal => ({
  outcome: 'refused',
  reason,
});

const LONGEST_TURN_MS = 20;

const SCHEMAS: Record<RecordKind, Schema<AnyRecord>> = {
  athlete: athleteSchema,
  team: teamSchema,
  exercise: exerciseSchema,
  workout: workoutSchema,
};

export const textsField = mixed(
  (value): value is string[] =>
    Array.isArray(value) && value.every(item => typeof item === 'string'),
);

const changeSchema = object({
  kind: string().required().oneOf(RECORD_KINDS),
  id: idField,
  baseRevision: wholeNumberField(0, Number.MAX_SAFE_INTEGER),
  draft: object({
    id: idField,
    edits: wholeNumberField(1, Number.MAX_SAFE_INTEGER),
  }),
  updatedAt: number().required(),
  deleted: boolean().required(),
  data: mixed().nullable(),
  batches: textsField,
});

type Expand = (compact: unknown) => unknown;

/** Shared parts arrive as text, so the check of the request has not seen inside them. */
function guardedExpander(shared: string[]): Expand {
  const expanded = mixed().transform(createExpander(shared));
  const guard = createSizeGuard();
  return compact => {
    const data = parse(expanded, compact);
    guard(data);
    return data;
  };
}

function readChange(sent: unknown, expand: Expand): Change {
  const {
    deleted,
    data: compact,
    batches,
    ...change
  } = parse(changeSchema, sent);
  if (deleted) {
    return {...change, data: null};
  }
  const typed = expand(compact);
  const data = parse(SCHEMAS[change.kind], typed);
  if (data.id !== change.id) {
    throw unreadable('id');
  }
  if (batches) {
    checkBatches(batches, isWorkout(data) ? data.detectionCount : 0);
  }
  return {...change, data, batches, tidied: !sameContent(data, typed)};
}

/** Each change stands or falls alone. Other requests get their turn during a long list. */
export async function readChanges(
  sent: unknown[],
  shared: string[] = [],
): Promise<(Change | Refusal)[]> {
  const expand = guardedExpander(shared);
  const read: (Change | Refusal)[] = [];
  const ids = new Set<string>();
  let turnBegan = performance.now();
  for (const item of sent) {
    try {
      const change = readChange(item, expand);
      read.push(
        ids.has(change.id) ? refusal('A push names a record once') : change,
      );
      ids.add(change.id);
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof PackingError)) {
        throw error;
      }
      read.push(refusal(error.message));
    }
    if (performance.now() - turnBegan > LONGEST_TURN_MS) {
      await nextTurn();
      turnBegan = performance.now();
    }
  }
  return read;
}
