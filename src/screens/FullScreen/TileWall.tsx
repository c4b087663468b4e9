import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TileMetric} from '../../../domain/model';
import {useLayout} from '../../utils';
import type {Scene} from '../Live/useScene';
import {TileContainer} from './TileContainer';
import {digitSize, type Size, TILE_GAP, tileSize} from './tileSize';
import type {Tiles} from './useTiles';

export interface TileWallProps {
  scene: Scene;
  tiles: Tiles;
  metric: TileMetric;
  pinnedIds: readonly string[];
}

export const TileWall: FC<TileWallProps> = ({
  scene,
  tiles: {athleteIds, longest},
  metric,
  pinnedIds,
}) => {
  const [room, setRoom] = useState<Size>(useLayout());
  const size = tileSize(room, athleteIds.length, longest);
  return (
    <View
      style={styles.room}
      onLayout={({nativeEvent}) => setRoom(nativeEvent.layout)}>
      <View role="list" aria-label="Tiles" style={styles.grid}>
        {athleteIds.map((athleteId, place) => (
          // Keyed by place, so that a tile flashes for the finisher who takes it over.
          <TileContainer
            key={place}
            {...{scene, athleteId, metric}}
            {...size}
            fontSize={digitSize(size, longest)}
            isPinned={pinnedIds.includes(athleteId)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  room: {flex: 1},
  grid: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: TILE_GAP,
  },
});
