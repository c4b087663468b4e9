import {useEffect} from 'react';
import type {ThemeChoice} from '../../domain/model';

/** Makes what the browser draws, such as scroll bars, follow the chosen theme. */
export function useSystemAppearance(choice: ThemeChoice): void {
  useEffect(() => {
    document.documentElement.style.colorScheme =
      choice === 'system' ? 'light dark' : choice;
  }, [choice]);
}
