import type {FC} from 'react';
import {Figure} from '../../components';
import type {Fact} from './facts';

interface FactTextProps {
  fact: Fact;
  /** Of the figure. Its words stay small. */
  size: number;
}

export const FactText: FC<FactTextProps> = ({
  fact: {label, value, unit},
  size,
}) => (
  <Figure
    size={13}
    weight="regular"
    color="quiet"
    style={{lineHeight: size * 1.35}}>
    {label && `${label} `}
    <Figure size={size}>{value}</Figure>
    {unit && ` ${unit}`}
  </Figure>
);
