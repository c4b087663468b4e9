import {type FC, useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import type {Standing} from '../../../domain/timing';
import {Link, RowList} from '../../components';
import {LapRow, LapTableHead, useLapTable} from '../../components/table';
import {useAppSelector, useServices} from '../../core';
import type {ChosenLap} from '../Corrections/LapSheetContainer';
import {selectStanding} from './live.slice';
import type {Scene} from './useScene';

interface LapsContainerProps {
  scene: Scene;
  athleteId: string;
  onOpenLap: (chosen: ChosenLap) => void;
}

/** However long the session, a new time draws no more rows than the user has asked for. */
const SHOWN_AT_FIRST = 6;
const SHOWN_AT_A_TAP = 30;

const Laps: FC<LapsContainerProps & {figures: Standing}> = ({
  scene: {
    workout: {exercise},
    format,
  },
  athleteId,
  figures,
  onOpenLap,
}) => {
  const {recorder} = useServices();
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const all = recorder.lapsOf(athleteId);
  const laps = useMemo(() => all.slice(-count), [all, count]);
  // Another athlete's lap can change these gaps, and leave the laps as they are.
  const gapsMs = useAppSelector(
    () => laps.map(recorder.lapGapMs),
    shallowEqual,
  );
  const table = useLapTable({
    exercise,
    format,
    laps,
    figures,
    gapOf: lap => gapsMs[laps.indexOf(lap)] ?? null,
  });

  return (
    <RowList>
      <LapTableHead table={table} />
      {[...laps].reverse().map(lap => (
        <LapRow
          key={lap.number}
          table={table}
          lap={lap}
          onPress={() => onOpenLap({athleteId, lap})}
        />
      ))}
      {all.length > count && (
        <Link
          label="Show earlier laps"
          onPress={() => setCount(count + SHOWN_AT_A_TAP)}
        />
      )}
    </RowList>
  );
};

/** An athlete's laps, the latest first. */
export const LapsContainer: FC<LapsContainerProps> = props => {
  const figures = useAppSelector(state =>
    selectStanding(state, props.athleteId),
  );
  return figures?.latestLap && <Laps {...props} figures={figures} />;
};
