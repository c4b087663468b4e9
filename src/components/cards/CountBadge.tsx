import type {FC} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, space} from '../../utils';
import {Figure} from '../base/Figure';

interface CountBadgeProps {
  count: number;
}

/** Sits on the upper right corner of its parent, and is absent at nought. */
export const CountBadge: FC<CountBadgeProps> = ({count}) => {
  const styles = useStyles();
  return (
    count > 0 && (
      <View style={styles.badge}>
        <Figure size={12} color="onAccent" allowFontScaling={false}>
          {count > 99 ? '99+' : count}
        </Figure>
      </View>
    )
  );
};

const useStyles = makeStyles(colors => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -6,
    minWidth: 24,
    height: 24,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.amber,
  },
}));
