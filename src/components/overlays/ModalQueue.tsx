import {
  createContext,
  type Dispatch,
  type FC,
  type PropsWithChildren,
  type SetStateAction,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useMemo,
  useState,
} from 'react';

/** How long a sheet or a dialog takes to open or close. */
export const MODAL_MS = 180;
/** iOS lets go of a modal a few frames after it is hidden. */
const HANDOVER_MS = 100;

interface Queue {
  first?: string;
  setIds: Dispatch<SetStateAction<string[]>>;
}

const QueueContext = createContext<Queue | null>(null);

/**
 * iOS shows a modal on top of the one that holds it, but refuses a second one beside it. So the
 * modals inside one queue take turns, and each gives its own children a new queue.
 */
export const ModalQueue: FC<PropsWithChildren> = ({children}) => {
  const [[first], setIds] = useState<string[]>([]);
  const queue = useMemo(() => ({first, setIds}), [first]);
  return <QueueContext value={queue}>{children}</QueueContext>;
};

export const useIsModalOpen = (): boolean =>
  useContext(QueueContext)?.first !== undefined;

const without = (id: string) => (ids: string[]) =>
  ids.filter(other => other !== id);

type Phase = 'hidden' | 'open' | 'closing';

/** Where a modal stands. It opens once those that asked before it have gone. */
export function useModalPhase(visible: boolean, onHidden?: () => void): Phase {
  const queue = useContext(QueueContext);
  if (!queue) {
    throw new Error('A sheet or a dialog needs a ModalQueue above it.');
  }
  const {first, setIds} = queue;
  const id = useId();
  const [closing, setClosing] = useState(false);
  if (first === id && !visible && !closing) {
    setClosing(true);
  }

  const queued = visible || closing;
  useEffect(() => {
    if (queued) {
      setIds(ids => [...ids, id]);
      return () => setIds(without(id));
    }
  }, [queued, id, setIds]);

  const finish = useEffectEvent(() => {
    setClosing(false);
    if (!visible) {
      setIds(without(id));
    }
    onHidden?.();
  });
  useEffect(() => {
    if (closing) {
      const timer = setTimeout(() => finish(), MODAL_MS + HANDOVER_MS);
      return () => clearTimeout(timer);
    }
  }, [closing]);

  if (first !== id) {
    return 'hidden';
  }
  return closing ? 'closing' : 'open';
}
