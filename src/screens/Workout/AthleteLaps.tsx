import {type FC, useCallback} from 'react';
import {type Formatter, getLapNoun} from '../../../domain/format';
import type {ExercisePlan} from '../../../domain/model';
import type {AthleteFigures, Lap, Timing} from '../../../domain/timing';
import {LapRow, LapTableHead, useLapTable} from '../../components/table';
import type {ChosenLap} from '../Corrections/LapSheetContainer';
import {type Surroundings, TablePage} from './TablePage';

interface AthleteLapsProps extends Surroundings {
  exercise: ExercisePlan;
  format: Formatter;
  timing: Timing;
  figures: AthleteFigures;
  onLap: (chosen: ChosenLap) => void;
}

export const AthleteLaps: FC<AthleteLapsProps> = ({
  exercise,
  format,
  timing,
  figures,
  onLap,
  ...surroundings
}) => {
  const {athleteId, name} = figures.athlete;
  const laps = timing.lapsOf(athleteId);
  const gapOf = useCallback((lap: Lap) => timing.lapGapMs(lap), [timing]);
  const choose = useCallback(
    (lap: Lap) => onLap({athleteId, lap}),
    [athleteId, onLap],
  );
  const table = useLapTable({exercise, format, laps, figures, gapOf});
  return (
    <TablePage
      {...surroundings}
      head={<LapTableHead table={table} />}
      rows={laps}
      keyOf={lap => String(lap.number)}
      renderRow={lap => (
        <LapRow joined table={table} lap={lap} onPress={choose} />
      )}
      hint={
        laps.length > 0
          ? `Tap a ${getLapNoun(exercise)} to exclude it or correct who ran it.`
          : `There are no times to show for ${name}.`
      }
    />
  );
};
