import type {FC} from 'react';
import {ActivityIndicator} from 'react-native';
import {type ColorName, useTheme} from '../../utils';

interface SpinnerProps {
  color?: ColorName;
}

/** Goes beside words that say what is under way. */
export const Spinner: FC<SpinnerProps> = ({color = 'link'}) => (
  <ActivityIndicator aria-hidden color={useTheme().colors[color]} />
);
