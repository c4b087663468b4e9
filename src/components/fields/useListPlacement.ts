import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space, useLayout} from '../../utils';
import {useKeyboardInset} from '../base/useKeyboardInset';

interface ListPlacement {
  dropdownPosition: 'top' | 'bottom';
  maxHeight: number;
}

const MAX_LIST_HEIGHT = 340;

/** Opens the list downwards, unless it would be shortened and `spaceAbove` is larger. */
function getListPlacement(
  spaceAbove: number,
  spaceBelow: number,
): ListPlacement {
  const opensUpwards = spaceBelow < MAX_LIST_HEIGHT && spaceAbove > spaceBelow;
  return {
    dropdownPosition: opensUpwards ? 'top' : 'bottom',
    maxHeight: Math.min(
      MAX_LIST_HEIGHT,
      opensUpwards ? spaceAbove : spaceBelow,
    ),
  };
}

/** Keeps a dropdown's list inside the safe area, which its library ignores. */
export function useListPlacement(): {
  triggerRef: RefObject<View | null>;
  /** Undefined until `measureTrigger` has run. */
  placement: ListPlacement | undefined;
  measureTrigger: () => void;
} {
  const triggerRef = useRef<View>(null);
  const [placement, setPlacement] = useState<ListPlacement>();
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const minY = insets.top + space.lg;
  const maxY = useLayout().height - insets.bottom - space.lg;

  const measureTrigger = (): void =>
    triggerRef.current?.measureInWindow((_x, y, _width, height) =>
      setPlacement(getListPlacement(y - minY, maxY - (y + height))),
    );

  // A rotation moves the trigger of an open list, and so does the scroll as the keyboard closes.
  const updatePlacement = useEffectEvent(() => {
    if (placement) {
      measureTrigger();
    }
  });
  useEffect(() => updatePlacement(), [maxY, keyboardInset]);

  return {triggerRef, placement, measureTrigger};
}
