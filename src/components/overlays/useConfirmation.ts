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

/** Calls `onConfirmed` after the dialog is hidden, so it may pop the screen that iOS presents it from. */
export function useConfirmation(onConfirmed: () => void): Confirmation {
  const [stage, setStage] = useState<'asking' | 'confirmed' | null>(null);
  return {
    ask: () => setStage('asking'),
    dialog: {
      visible: stage === 'asking',
      onConfirm: () => setStage('confirmed'),
      onClose: () => setStage(now => (now === 'asking' ? null : now)),
      onHidden: () => stage === 'confirmed' && onConfirmed(),
    },
  };
}
