import type {FC} from 'react';
import {View} from 'react-native';
import {makeStyles, radius} from '../../utils';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export const ProgressBar: FC<ProgressBarProps> = ({label, fraction}) => {
  const styles = useStyles();
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.done, {width: `${percent}%`}]} />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  track: {borderRadius: radius.round, backgroundColor: colors.grey},
  done: {height: 8, borderRadius: radius.round, backgroundColor: colors.link},
}));
