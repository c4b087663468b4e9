import type {FC} from 'react';
import type {RecordKind} from '../../../domain/model';
import {
  selectRecords,
  useAppDispatch,
  useAppSelector,
  useServices,
} from '../../core';
import {GuideTilesContainer} from './GuideTilesContainer';
import {selectSettings, settingsChanged} from './settings.slice';
import {SettingsView} from './SettingsView';
import {WatchTileContainer} from './WatchTileContainer';

const useCount = (kind: RecordKind): number =>
  useAppSelector(state => selectRecords(state, kind).length);

export const SettingsContainer: FC = () => {
  const dispatch = useAppDispatch();
  const {watch} = useServices().platform;
  const settings = useAppSelector(selectSettings);
  const workoutCount = useCount('workout');
  const athleteCount = useCount('athlete');
  const exerciseCount = useCount('exercise');

  return (
    <SettingsView
      {...{settings, workoutCount, athleteCount, exerciseCount}}
      onChange={change => dispatch(settingsChanged(change))}>
      {watch && <WatchTileContainer link={watch} />}
      <GuideTilesContainer />
    </SettingsView>
  );
};
