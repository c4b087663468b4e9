import {type FC, useCallback, useEffect, useState} from 'react';
import type {Workout} from '../../../domain/model';
import {useAppDispatch, useAppSelector} from '../../core';
import {useOpenTab} from '../../hooks/useOpenTab';
import {Routes} from '../../navigation/routes';
import {darkTheme, ThemeContext} from '../../utils';
import {selectLive, selectSessionPhase} from '../Live/live.slice';
import {useScene} from '../Live/useScene';
import {selectSetup, setupChanged} from '../NewSession/setup.slice';
import {selectSettings, settingsChanged} from '../Settings/settings.slice';
import {FullScreenView} from './FullScreenView';
import {TilesSheet} from './TilesSheet';
import {useTiles} from './useTiles';

interface FullScreenProps {
  workout: Workout;
  onLeave: () => void;
}

const FullScreen: FC<FullScreenProps> = ({workout, onLeave}) => {
  const dispatch = useAppDispatch();
  const scene = useScene(workout);
  const {fullScreenTiles: count, fullScreenMetric} =
    useAppSelector(selectSettings);
  // With more pins than tiles, the oldest pins give way.
  const pinnedIds = useAppSelector(selectSetup).pinnedIds.slice(-count);
  const hasSpeed = workout.exercise.segments.some(({distanceM}) => distanceM);
  const metric = hasSpeed ? fullScreenMetric : 'time';
  const tiles = useTiles(scene, metric, {count, pinnedIds});
  const [isChoosing, setChoosing] = useState(false);

  const pin = (athleteId: string, isPinned: boolean): void => {
    const others = pinnedIds.filter(id => id !== athleteId);
    dispatch(
      setupChanged({pinnedIds: isPinned ? [...others, athleteId] : others}),
    );
  };

  return (
    <ThemeContext value={darkTheme}>
      <FullScreenView
        {...{scene, tiles, metric, pinnedIds, hasSpeed, onLeave}}
        onMetric={chosen =>
          dispatch(settingsChanged({fullScreenMetric: chosen}))
        }
        onChooseTiles={() => setChoosing(true)}
      />
      <TilesSheet
        {...{count, pinnedIds}}
        visible={isChoosing}
        roster={workout.roster}
        onCount={chosen => dispatch(settingsChanged({fullScreenTiles: chosen}))}
        onPin={pin}
        onClose={() => setChoosing(false)}
      />
    </ThemeContext>
  );
};

export const FullScreenContainer: FC = () => {
  const openTab = useOpenTab();
  const workout = useAppSelector(state => selectLive(state)?.workout);
  const phase = useAppSelector(selectSessionPhase);
  const leave = useCallback(
    () => openTab({screen: Routes.SESSION_TAB}),
    [openTab],
  );

  useEffect(() => {
    if (phase === 'none') {
      leave();
    }
  }, [phase, leave]);

  return workout && <FullScreen workout={workout} onLeave={leave} />;
};
