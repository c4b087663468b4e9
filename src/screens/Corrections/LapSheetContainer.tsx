import {type FC, useState} from 'react';
import {lapName} from '../../../domain/format';
import type {RosterEntry, Workout} from '../../../domain/model';
import type {Lap} from '../../../domain/timing';
import {Sheet} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {AthletePickerSheet} from './AthletePickerSheet';
import {type LapAction, lapActions} from './lapActions';
import {LapSheetView} from './LapSheetView';
import {useCandidates} from './useCandidates';
import {useCorrections} from './useCorrections';

export interface ChosenLap {
  athleteId: string;
  lap: Lap;
}

interface LapSheetContainerProps {
  /** Running or finished. */
  workout: Workout;
  chosen: ChosenLap | null;
  onClose: () => void;
}

/** A lap in full, and the ways to correct it. */
export const LapSheetContainer: FC<LapSheetContainerProps> = ({
  workout,
  chosen,
  onClose,
}) => {
  const {exercise, roster} = workout;
  const format = useFormatter(workout.resolutionMs);
  const corrector = useCorrections(workout);
  const candidates = useCandidates(roster);
  const [giving, setGiving] = useState<ChosenLap | null>(null);
  const athlete = roster.find(({athleteId}) => athleteId === chosen?.athleteId);

  const give: LapAction = {
    title: 'Give this run to another athlete',
    detail: 'If someone else wore the chip',
    icon: 'account-arrow-right-outline',
    onPress: () => setGiving(chosen),
  };
  const closingFirst = (action: LapAction): LapAction => ({
    ...action,
    onPress: () => {
      onClose();
      action.onPress();
    },
  });
  const giveTo = (taker: RosterEntry): void => {
    if (giving) {
      corrector.make(
        {kind: 'giveRun', pass: giving.lap.pass, athleteId: taker.athleteId},
        `Run given to ${taker.name}`,
        taker,
      );
    }
  };

  return (
    <>
      <Sheet
        visible={Boolean(athlete)}
        title={chosen ? lapName(chosen.lap, exercise) : 'Lap'}
        onClose={onClose}>
        {chosen && athlete && (
          <LapSheetView
            athlete={athlete}
            lap={chosen.lap}
            segments={exercise.segments}
            format={format}
            actions={[...lapActions(chosen.lap, exercise, corrector), give].map(
              closingFirst,
            )}
          />
        )}
      </Sheet>
      <AthletePickerSheet
        visible={giving !== null}
        title="Whose run was it?"
        message="The whole run moves to them. The chip stays with its athlete."
        candidates={candidates.filter(
          candidate => candidate.athlete.athleteId !== giving?.athleteId,
        )}
        onPick={giveTo}
        onClose={() => setGiving(null)}
      />
    </>
  );
};
