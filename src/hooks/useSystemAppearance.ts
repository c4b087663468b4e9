import {useEffect} from 'react';
import {Appearance} from 'react-native';
import type {ThemeChoice} from '../../domain/model';

/** Makes what the system draws, such as keyboards and pickers, follow the chosen theme. */
export function useSystemAppearance(choice: ThemeChoice): void {
  useEffect(() => {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
}
