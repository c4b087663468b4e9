import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, useTheme} from '../../utils';
import {Figure} from '../base/Figure';
import {Gradient} from '../base/Gradient';
import {Text} from '../base/Text';
import {CARD_PADDING} from './Card';
import {fittedSize, type Stat} from './stat';

interface PairedFiguresProps {
  left: Stat;
  right: Stat;
}

const HALVES = [
  {side: 'left', from: 'line', to: 'grey', ink: 'text'},
  {side: 'right', from: 'accent', to: 'accentPale', ink: 'onAccent'},
] as const;

/** Two facing half-pills that reach the edges of the card that they are in. */
export const PairedFigures: FC<PairedFiguresProps> = stats => {
  const {colors} = useTheme();
  return (
    <View style={styles.pair}>
      {HALVES.map(({side, from, to, ink}) => (
        <View key={side} accessible style={[styles.half, styles[side]]}>
          <Gradient
            direction="right"
            stops={[
              {offset: 0, color: colors[from]},
              {offset: 1, color: colors[to]},
            ]}
          />
          <Figure size={fittedSize(stats[side].value, 28, 9)} color={ink}>
            {stats[side].value || '–'}
          </Figure>
          <Text variant="small" color={ink} align="center">
            {stats[side].label}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -CARD_PADDING,
  },
  half: {
    width: '48%',
    minHeight: 64,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  left: {borderTopRightRadius: 30, borderBottomRightRadius: 30},
  right: {borderTopLeftRadius: 30, borderBottomLeftRadius: 30},
});
