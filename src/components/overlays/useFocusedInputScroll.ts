import {type RefObject, useRef} from 'react';
import {
  findNodeHandle,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import {useReanimatedFocusedInput} from 'react-native-keyboard-controller';

interface FocusedInputScrollProps {
  ref: RefObject<ScrollView | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The space below the input that stays visible, for its error message. */
const BOTTOM_MARGIN = 28;

/**
 * Returns props for a ScrollView that shrinks to avoid the keyboard. They scroll the focused input
 * into the resized viewport, which iOS does not do.
 *
 * KeyboardAwareScrollView is unsuitable in a container that moves with the keyboard: it scrolls by
 * the input's window position from before the move. `contentY` does not depend on that position.
 */
export function useFocusedInputScroll(): FocusedInputScrollProps {
  const ref = useRef<ScrollView>(null);
  const {input} = useReanimatedFocusedInput();

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    const focusedInput = input.get();
    if (
      !focusedInput ||
      focusedInput.parentScrollViewTarget !== findNodeHandle(ref.current)
    ) {
      return;
    }
    const {contentY, height} = focusedInput.layout;
    const inputBottom = contentY + height + BOTTOM_MARGIN;
    const viewportHeight = event.nativeEvent.layout.height;
    // An input that is taller than the viewport is aligned by its top edge.
    const offset = Math.min(inputBottom - viewportHeight, contentY);
    ref.current?.scrollTo({y: Math.max(0, offset)});
  }

  return {ref, onLayout: scrollToFocusedInput};
}
