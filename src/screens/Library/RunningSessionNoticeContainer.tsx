import type {FC} from 'react';
import type {Workout} from '../../../domain/model';
import {Card, Notice} from '../../components';
import {useAppSelector} from '../../core';
import type {LibraryKind} from './shelves';

interface RunningSessionNoticeContainerProps {
  kind: LibraryKind;
  id: string;
}

const ADVICE: Record<LibraryKind, string> = {
  exercise: 'To use them now, stop it and start another.',
  team: 'To add someone now, press More on Live.',
  athlete: 'To use a new chip now, assign it on Live after its first pass.',
};

const referencesRecord = (workout: Workout, recordId: string): boolean =>
  workout.exerciseId === recordId ||
  workout.teamId === recordId ||
  workout.roster.some(({athleteId}) => athleteId === recordId);

/** Warns that the running session has its own snapshot of the record `id`, which edits do not change. */
export const RunningSessionNoticeContainer: FC<
  RunningSessionNoticeContainerProps
> = ({kind, id}) => {
  const isInSession = useAppSelector(
    ({live}) => live !== null && referencesRecord(live.workout, id),
  );
  return (
    isInSession && (
      <Card>
        <Notice
          icon="timer-outline"
          message={`Changes do not apply to the session that is running. ${ADVICE[kind]}`}
        />
      </Card>
    )
  );
};
