import {type FC, useContext, useMemo, useState} from 'react';
import {missingPassesNote} from '../../../domain/format';
import {describeCorrections} from '../../../domain/history';
import type {Detection, Stored, Workout} from '../../../domain/model';
import {Timing} from '../../../domain/timing';
import {IconButton, Notice} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {CorrectionsCard} from '../Corrections/CorrectionsCard';
import {
  type ChosenLap,
  LapSheetContainer,
} from '../Corrections/LapSheetContainer';
import {UnknownChipsContainer} from '../Corrections/UnknownChipsContainer';
import {useCorrections} from '../Corrections/useCorrections';
import {ShareContainer} from '../Share/ShareContainer';
import {ShareHintContainer} from '../Share/ShareHintContainer';
import {ConflictNoticeContainer} from '../Sync/ConflictNoticeContainer';
import {InPaneContext} from '../Workouts/panes';
import {AthleteLaps} from './AthleteLaps';
import {AthleteSwitch} from './AthleteSwitch';
import {DeleteContainer} from './DeleteContainer';
import {ExportContainer} from './ExportContainer';
import {NameAndNoteContainer} from './NameAndNoteContainer';
import {Overview} from './Overview';
import {Standings} from './Standings';
import type {WorkoutRoute} from './useWorkoutRoute';
import {WorkoutFrame} from './WorkoutFrame';

interface ResultsContainerProps {
  workout: Stored<Workout>;
  detections: readonly Detection[];
  route: WorkoutRoute;
}

export const ResultsContainer: FC<ResultsContainerProps> = ({
  workout,
  detections,
  route,
}) => {
  const {exercise, roster, corrections, resolutionMs} = workout;
  const inPane = useContext(InPaneContext);
  const format = useFormatter(resolutionMs);
  const {takeBack} = useCorrections(workout);
  const [editing, setEditing] = useState(false);
  const [chosen, setChosen] = useState<ChosenLap | null>(null);

  const timing = useMemo(
    () => new Timing({exercise, roster, corrections, resolutionMs}, detections),
    [exercise, roster, corrections, resolutionMs, detections],
  );
  const standings = useMemo(() => timing.standings(), [timing]);
  const told = useMemo(
    () => describeCorrections({exercise, roster, corrections}, timing, format),
    [exercise, roster, corrections, timing, format],
  );
  const missing = missingPassesNote(workout, detections);
  const isTeam = standings.length > 1;
  const shown = isTeam
    ? standings.find(({athlete}) => athlete.athleteId === route.athleteId)
    : standings[0];

  const remove = <DeleteContainer workout={workout} onDeleted={route.leave} />;
  const page = {
    exercise,
    timing,
    format,
    above: (
      <>
        <ConflictNoticeContainer kind="workout" id={workout.id} />
        <Overview
          {...{workout, timing, standings, shown, format}}
          buttons={
            <>
              <IconButton
                outlined={inPane}
                icon="pencil-outline"
                label="Edit name and note"
                onPress={() => setEditing(true)}
              />
              {inPane && remove}
            </>
          }>
          {missing && <Notice error message={missing} />}
          {isTeam && shown ? (
            <AthleteSwitch
              standings={standings}
              athleteId={shown.athlete.athleteId}
              onAthlete={route.showAthlete}
              onStandings={route.showStandings}
            />
          ) : (
            <UnknownChipsContainer
              workout={workout}
              chips={timing.unknownChips()}
            />
          )}
        </Overview>
      </>
    ),
    below: (
      <CorrectionsCard
        corrections={told}
        onUndo={correction => takeBack([correction], 'Correction undone')}
      />
    ),
  };

  return (
    <WorkoutFrame
      list
      actions={
        <>
          <ShareContainer grow subject={{kind: 'workout', workout}} />
          <ExportContainer workout={workout} detections={detections} />
          {!inPane && remove}
          <ShareHintContainer />
        </>
      }>
      {shown ? (
        <AthleteLaps {...page} figures={shown} onLap={setChosen} />
      ) : (
        <Standings
          {...page}
          standings={standings}
          onAthlete={route.showAthlete}
        />
      )}
      <LapSheetContainer
        workout={workout}
        chosen={chosen}
        onClose={() => setChosen(null)}
      />
      <NameAndNoteContainer
        workout={workout}
        visible={editing}
        onClose={() => setEditing(false)}
      />
    </WorkoutFrame>
  );
};
