import type {FC} from 'react';
import {useAppDispatch, useAppSelector, useServices} from '../../core';
import {AccountTilesContainer} from './AccountTilesContainer';
import {GuideTilesContainer} from './GuideTilesContainer';
import {selectSettings, settingsChanged} from './settings.slice';
import {SettingsView} from './SettingsView';
import {useOwner} from './useOwner';
import {WatchTileContainer} from './WatchTileContainer';

export const SettingsContainer: FC = () => {
  const dispatch = useAppDispatch();
  const {watch} = useServices().platform;
  const settings = useAppSelector(selectSettings);
  const owner = useOwner();

  return (
    <SettingsView
      {...{settings, owner}}
      onChange={change => dispatch(settingsChanged(change))}>
      <AccountTilesContainer />
      {watch && <WatchTileContainer link={watch} />}
      <GuideTilesContainer />
    </SettingsView>
  );
};
