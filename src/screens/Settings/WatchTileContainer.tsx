import {useFocusEffect} from '@react-navigation/native';
import {type FC, useCallback, useSyncExternalStore} from 'react';
import {watchMessage} from '../../../domain/watch';
import {useServices} from '../../core';
import type {WatchLink} from '../../services/ports';
import {WatchTile} from './WatchTile';

interface WatchTileContainerProps {
  link: WatchLink;
}

export const WatchTileContainer: FC<WatchTileContainerProps> = ({link}) => {
  const {recorder} = useServices();
  const connected = useSyncExternalStore(
    link.reachable.subscribe,
    link.reachable.get,
  );

  // Only a message shows whether a watch is there. During a session, the heartbeat is one.
  const check = useCallback(() => {
    if (!recorder.live.get()) {
      link.send(watchMessage(null));
    }
  }, [link, recorder]);
  useFocusEffect(check);

  return <WatchTile connected={connected} onCheck={check} />;
};
