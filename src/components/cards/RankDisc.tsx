import type {FC} from 'react';
import {View} from 'react-native';
import {makeStyles, radius} from '../../utils';
import {Figure} from '../base/Figure';

interface RankDiscProps {
  /** `null` for an athlete who has no time yet. */
  rank: number | null;
  size?: number;
}

export const RankDisc: FC<RankDiscProps> = ({rank, size = 24}) => {
  const styles = useStyles();
  const leads = rank === 1;
  return (
    <View
      accessible
      role="img"
      aria-label={rank ? `Rank ${rank}` : 'No rank yet'}
      style={[
        styles.disc,
        leads && styles.leader,
        {minWidth: size, minHeight: size},
      ]}>
      <Figure
        size={Math.round(size * 0.58)}
        color={leads ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.3}>
        {rank ?? '–'}
      </Figure>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  leader: {backgroundColor: colors.amber},
}));
