import type {LocalStore} from '../storage';

/** Resolves when no session is being recorded in the open store. */
export function untilStop({records}: LocalStore): Promise<void> {
  return new Promise(resolve => {
    const check = (): void => {
      if (records.get().workout.every(({endedAt}) => endedAt !== null)) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = records.subscribe(check);
    check();
  });
}
