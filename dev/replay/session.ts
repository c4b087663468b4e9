import {array, number, object, string} from 'yup';
import type {Detection} from '../../domain/model';
import {
  normalizeChipId,
  RANKINGS,
  RECEIVER_RESOLUTION_MS,
} from '../../domain/model';
import type {TimingSetup} from '../../domain/timing';

/** A session to replay. `chipIds` has each athlete's chip as the file spells it. */
export interface RecordedSession extends TimingSetup {
  detections: Detection[];
  chipIds?: Map<string, string | null>;
  notes?: string[];
}

const whole = number().integer().min(0);

// Looser than the app's own rules: published events have more athletes than any team.
const fileSchema = object({
  exercise: object({
    segments: array(
      object({
        fromTx: whole.required(),
        toTx: whole.required(),
        distanceM: number().positive().nullable().default(null),
      }),
    ).default([]),
    rankBy: string().oneOf(RANKINGS).nullable(),
    lapsPerRun: whole.min(1).nullable().default(null),
    restAfterS: number().positive().nullable().default(null),
  }),
  athletes: array(
    object({
      name: string().required(),
      chipId: string().nullable().default(null),
    }),
  ).required(),
  detections: array().required(),
  resolutionMs: whole.min(1).nullable(),
});

// By hand, since a schema takes longer over 200,000 detections than timing them does.
function toDetection(item: unknown, index: number): Detection {
  const {chipId, transmitterId, tMs, seq, hr, epoch}: Record<string, unknown> =
    Object(item);
  if (
    typeof chipId !== 'string' ||
    typeof transmitterId !== 'number' ||
    typeof tMs !== 'number' ||
    typeof seq !== 'number'
  ) {
    throw new Error(
      `detections[${index}] needs a chipId, and numbers for transmitterId, tMs and seq`,
    );
  }
  return {
    epoch: typeof epoch === 'number' ? epoch : 0,
    chipId: normalizeChipId(chipId),
    seq,
    transmitterId,
    tMs,
    hr: typeof hr === 'number' ? hr : undefined,
  };
}

export function readJsonSession(bytes: Uint8Array): RecordedSession {
  const file = fileSchema.validateSync(
    JSON.parse(new TextDecoder().decode(bytes)),
  );
  const athletes = file.athletes.map((athlete, index) => ({
    ...athlete,
    athleteId: String(index),
  }));
  return {
    exercise: {...file.exercise, rankBy: file.exercise.rankBy ?? 'best'},
    roster: athletes.map(({athleteId, name, chipId}) => ({
      athleteId,
      name,
      chipId: chipId && normalizeChipId(chipId),
      maxHr: null,
    })),
    corrections: [],
    resolutionMs: file.resolutionMs ?? RECEIVER_RESOLUTION_MS,
    detections: file.detections.map(toDetection),
    chipIds: new Map(
      athletes.map(({athleteId, chipId}) => [athleteId, chipId]),
    ),
  };
}
