import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Figure} from '../base/Figure';
import {Text} from '../base/Text';
import {Inset} from './Inset';
import {fittedSize, type Stat} from './stat';

interface StatTilesProps {
  stats: readonly (Stat & {best?: boolean})[];
}

export const StatTiles: FC<StatTilesProps> = ({stats}) => {
  const size = Math.min(...stats.map(({value}) => fittedSize(value, 20, 8)));
  // Equal shares, which wrap when large text outgrows them.
  const share = {minWidth: `${90 / stats.length}%`} as const;
  return (
    <View style={styles.tiles}>
      {stats.map(({value, label, best}) => (
        <Inset
          key={label}
          accessible
          tone={best ? 'best' : 'plain'}
          style={[styles.tile, share]}>
          <Figure size={size}>{value || '–'}</Figure>
          <Text variant="caption" color="quiet">
            {label}
          </Text>
        </Inset>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {flexGrow: 1, alignItems: 'center', paddingVertical: 5},
});
