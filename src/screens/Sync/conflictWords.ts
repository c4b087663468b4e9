import type {Conflict, RecordKind} from '../../../domain/model';

interface ConflictWords {
  title: string;
  why: string;
  advice: string;
}

// Teams and workouts reference the original's id, so deleting it instead of the copy unlinks them.
const BOTH_CHANGED_ADVICE: Record<RecordKind, string> = {
  athlete:
    'Keep this one, which has the teams and past times. Make your changes again here, then delete the copy.',
  team: 'Keep this one, which past workouts belong to. Make your changes again here, then delete the copy.',
  exercise:
    'Keep this one, which past workouts belong to. Make your changes again here, then delete the copy.',
  workout: 'Compare the two, and delete the one that you do not need.',
};

export function conflictWords(
  kind: RecordKind,
  conflict: Conflict,
): ConflictWords {
  switch (conflict.reason) {
    case 'bothChanged':
      return {
        title: 'Changed on two devices',
        why: `This is the ${kind} as your other device left it. What you changed here is kept in a copy.`,
        advice: BOTH_CHANGED_ADVICE[kind],
      };
    case 'deletedElsewhere':
      return {
        title: 'Deleted on another device',
        why: `You had changed the ${kind} here, so your version is kept as this copy.`,
        advice:
          kind === 'athlete'
            ? 'It has no chip and is in no team. Set those again, or delete it too.'
            : 'Keep it, or delete it too.',
      };
    case 'editedElsewhere':
      return {
        title: 'Changed on another device',
        why: `You deleted this ${kind} here, but it is back so that the change is not lost.`,
        advice: 'If you still do not need it, delete it again.',
      };
    case 'chipTaken':
      return {
        title: 'Chip already in use',
        why: `On another device, chip ${conflict.chipId} was given to a different athlete.`,
        advice: 'Give this athlete another chip, or free that one first.',
      };
    case 'refused':
      return {
        title: 'Not saved to your account',
        why: conflict.message.replace(/\.?$/, '.'),
        advice: `The ${kind} is safe on this device. Change it, or try again.`,
      };
  }
}
