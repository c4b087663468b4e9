import {useState} from 'react';
import {showToast} from '../components';
import {messageOf} from './useRequestForm';

export interface Errand {
  busy: boolean;
  run: () => void;
}

/** Work that one press starts. Its failure shows in a toast. */
export function useErrand(work: () => Promise<unknown>): Errand {
  const [busy, setBusy] = useState(false);
  return {
    busy,
    run() {
      setBusy(true);
      work()
        .catch(error => showToast(messageOf(error), {error: true}))
        .finally(() => setBusy(false));
    },
  };
}
