import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {size, useLayout} from '../../utils';
import {CARD_PADDING} from './Card';

/** The width of the view that is given `onLayout`. Until it is measured, that of a card's content. */
export function useCardWidth(): [
  width: number,
  onLayout: (event: LayoutChangeEvent) => void,
] {
  const {width, gutter} = useLayout();
  const [measured, setMeasured] = useState(
    Math.min(size.column, width - 2 * gutter) - 2 * CARD_PADDING,
  );
  const onLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    // On the web, a screen that lies under another has no width.
    if (nativeEvent.layout.width > 0) {
      setMeasured(nativeEvent.layout.width);
    }
  }, []);
  return [measured, onLayout];
}
