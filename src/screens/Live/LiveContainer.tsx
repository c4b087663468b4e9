import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {type FC, useState} from 'react';
import type {Workout} from '../../../domain/model';
import {useAppSelector, useServices} from '../../core';
import {
  type RootStackParams,
  Routes,
  type SessionStackParams,
} from '../../navigation/routes';
import {
  type ChosenLap,
  LapSheetContainer,
} from '../Corrections/LapSheetContainer';
import {AthleteSheet} from './AthleteSheet';
import {findUpdatedLap} from './findUpdatedLap';
import {selectLive} from './live.slice';
import {LiveView} from './LiveView';
import {MoreContainer} from './MoreContainer';
import {useScene} from './useScene';

type Navigation = NativeStackNavigationProp<
  SessionStackParams & RootStackParams
>;

const Live: FC<{workout: Workout}> = ({workout}) => {
  const navigation = useNavigation<Navigation>();
  const {recorder} = useServices();
  const scene = useScene(workout);
  const [openAthleteId, setOpenAthleteId] = useState<string | null>(null);
  const [chosenLap, setChosenLap] = useState<ChosenLap | null>(null);
  const [isMenuOpen, setMenuOpen] = useState(false);

  const currentLap = useAppSelector(
    () =>
      chosenLap &&
      findUpdatedLap(recorder.lapsOf(chosenLap.athleteId), chosenLap.lap),
  );

  const stop = (): void => {
    navigation.replace(Routes.SUMMARY, {id: workout.id});
    recorder.stop();
  };

  return (
    <>
      <LiveView
        scene={scene}
        onOpenAthlete={setOpenAthleteId}
        onOpenLap={setChosenLap}
        onMore={() => setMenuOpen(true)}
        onFullScreen={() => navigation.navigate(Routes.FULL_SCREEN)}
        onStop={stop}
      />
      <MoreContainer
        scene={scene}
        visible={isMenuOpen}
        onClose={() => setMenuOpen(false)}
      />
      <AthleteSheet
        scene={scene}
        athleteId={openAthleteId}
        onOpenLap={setChosenLap}
        onClose={() => setOpenAthleteId(null)}
      />
      <LapSheetContainer
        workout={workout}
        chosen={
          chosenLap && currentLap ? {...chosenLap, lap: currentLap} : null
        }
        onClose={() => setChosenLap(null)}
      />
    </>
  );
};

export const LiveContainer: FC = () => {
  const workout = useAppSelector(state => selectLive(state)?.workout);
  return workout && <Live workout={workout} />;
};
