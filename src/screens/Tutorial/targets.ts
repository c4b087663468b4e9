import {createContext} from 'react';
import type {View} from 'react-native';
import type {TipName} from './tips';

interface Targets {
  shown?: TipName;
  /** Says that a tip's target is on the screen, until the returned function is called. */
  offer: (tip: TipName, view: View) => () => void;
}

/** Null unless the tutorial is running. */
export const TargetsContext = createContext<Targets | null>(null);
