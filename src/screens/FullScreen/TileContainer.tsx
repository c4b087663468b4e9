import {memo} from 'react';
import {useAthleteNow} from '../Live/useAthleteNow';
import type {Scene} from '../Live/useScene';
import {Tile, type TileLook} from './Tile';

interface TileContainerProps extends TileLook {
  scene: Scene;
  athleteId: string;
}

export const TileContainer = memo<TileContainerProps>(
  ({scene, athleteId, ...look}) => {
    const now = useAthleteNow(scene, athleteId);
    return (
      now && (
        <Tile
          {...look}
          now={now}
          format={scene.format}
          showsRank={scene.workout.roster.length > 1}
        />
      )
    );
  },
);
