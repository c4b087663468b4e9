import {useState} from 'react';
import {showToast} from '../components';
import {messageOf} from './useRequestForm';

export interface AsyncAction {
  busy: boolean;
  run: () => void;
}

/** Tracks whether `action` is pending, and shows its rejection in a toast. */
export function useAsyncAction(action: () => Promise<unknown>): AsyncAction {
  const [busy, setBusy] = useState(false);
  return {
    busy,
    run() {
      setBusy(true);
      action()
        .catch(error => showToast(messageOf(error), {error: true}))
        .finally(() => setBusy(false));
    },
  };
}
