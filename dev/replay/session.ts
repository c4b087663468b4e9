import {array, number, object, string} from 'yup';
import type {Detection} from '../../domain/model';
import {
  normalizeChipId,
  RANKINGS,
  RECEIVER_RESOLUTION_MS,
} from '../../domain/model';
import type {TimingSetup} from '../../domain/timing';
import {allDiffer} from '../../domain/validation/fields';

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
    )
      .default([])
      .test(
        'chained',
        'each fromTx in exercise.segments must equal the previous toTx',
        segments =>
          segments.every(
            (segment, index) =>
              index === 0 || segment?.fromTx === segments[index - 1]?.toTx,
          ),
      ),
    rankBy: string().oneOf(RANKINGS).nullable(),
    lapsPerRun: whole.min(1).nullable().default(null),
    restAfterS: number().positive().nullable().default(null),
  }),
  athletes: array(
    object({
      name: string().required(),
      chipId: string().nullable().default(null),
    }),
  )
    .required()
    .test('unique-chips', 'each chipId in athletes must be unique', athletes =>
      allDiffer(
        athletes.flatMap(athlete =>
          athlete?.chipId ? normalizeChipId(athlete.chipId) : [],
        ),
      ),
    ),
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
    typeof seq !== 'number' ||
    typeof (epoch ?? 0) !== 'number'
  ) {
    throw new Error(
      `detections[${index}] needs a chipId, and numbers for transmitterId, tMs, seq and, if present, epoch`,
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
