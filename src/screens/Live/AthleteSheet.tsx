import type {FC} from 'react';
import {Sheet} from '../../components';
import type {ChosenLap} from '../Corrections/LapSheetContainer';
import {HandOverContainer} from './HandOverContainer';
import {LapsContainer} from './LapsContainer';
import type {Scene} from './useScene';

interface AthleteSheetProps {
  scene: Scene;
  athleteId: string | null;
  onOpenLap: (chosen: ChosenLap) => void;
  onClose: () => void;
}

/** An athlete's laps and chip. It closes at each choice, since it would cover the offer to undo. */
export const AthleteSheet: FC<AthleteSheetProps> = ({
  scene,
  athleteId,
  onOpenLap,
  onClose,
}) => {
  const athlete = scene.workout.roster.find(
    each => each.athleteId === athleteId,
  );
  return (
    <Sheet
      visible={Boolean(athlete)}
      title={athlete?.name ?? 'Athlete'}
      onClose={onClose}>
      {athlete && (
        <>
          <LapsContainer
            scene={scene}
            athleteId={athlete.athleteId}
            onOpenLap={chosen => {
              onClose();
              onOpenLap(chosen);
            }}
          />
          <HandOverContainer
            workout={scene.workout}
            athleteId={athlete.athleteId}
            onDone={onClose}
          />
        </>
      )}
    </Sheet>
  );
};
