import {useState} from 'react';

interface Confirmation {
  ask: () => void;
  /** For a `ConfirmDialog`. */
  dialog: {
    visible: boolean;
    onConfirm: () => void;
    onClose: () => void;
    onHidden: () => void;
  };
}

/** For a deed that takes the screen away. It waits for the dialog to go, which iOS presents from that screen. */
export function useConfirmation(deed: () => void): Confirmation {
  const [stage, setStage] = useState<'asking' | 'confirmed' | null>(null);
  return {
    ask: () => setStage('asking'),
    dialog: {
      visible: stage === 'asking',
      onConfirm: () => setStage('confirmed'),
      onClose: () => setStage(now => (now === 'asking' ? null : now)),
      onHidden: () => stage === 'confirmed' && deed(),
    },
  };
}
