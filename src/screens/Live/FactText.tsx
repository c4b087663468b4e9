import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Figure} from '../../components';
import type {Fact} from './facts';

interface FactTextProps {
  fact: Fact;
  /** Sets the figure large and bold. Its words stay small. */
  large?: boolean;
}

export const FactText: FC<FactTextProps> = ({
  fact: {label, value, unit},
  large,
}) => (
  <Figure
    size={13}
    weight="regular"
    color="quiet"
    align={large ? 'center' : undefined}
    style={large && styles.large}>
    {label && `${label} `}
    <Figure size={large ? 20 : 13} weight={large ? 'bold' : 'regular'}>
      {value}
    </Figure>
    {unit && ` ${unit}`}
  </Figure>
);

const styles = StyleSheet.create({
  large: {lineHeight: 27},
});
