import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../utils';
import {Figure} from '../base/Figure';
import {ListRow} from '../cards/ListRow';
import {RankDisc} from '../cards/RankDisc';
import {fittedSize} from '../cards/stat';

interface StandingRowProps {
  /** Null for an athlete without a time. Left out, the row shows no rank. */
  rank?: number | null;
  name: string;
  time: string;
  /** Under the name. */
  detail?: string;
  detailColor?: ColorName;
  /** Under the time: a gap, or a speed. */
  aside?: string;
  onPress?: () => void;
}

/** Any larger, and a time of over an hour leaves no room for the name. */
const MAX_TIME_SCALE = 1.4;

export const StandingRow: FC<StandingRowProps> = ({
  rank,
  name,
  time,
  aside,
  ...row
}) => (
  <ListRow
    {...row}
    title={name}
    tone={rank === 1 ? 'best' : 'plain'}
    leading={rank !== undefined && <RankDisc rank={rank} />}
    style={styles.row}>
    <View style={styles.figures}>
      <Figure
        size={fittedSize(time, 20, 8)}
        maxFontSizeMultiplier={MAX_TIME_SCALE}>
        {time}
      </Figure>
      {aside ? (
        <Figure size={12} weight="regular" color="quiet">
          {aside}
        </Figure>
      ) : null}
    </View>
  </ListRow>
);

const styles = StyleSheet.create({
  row: {paddingVertical: 2},
  figures: {alignItems: 'flex-end'},
});
