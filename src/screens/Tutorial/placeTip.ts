import type {LayoutRectangle} from 'react-native';
import type {EdgeInsets} from 'react-native-safe-area-context';
import {type Layout, size} from '../../utils';

/** About the height of a tip with its arrow, at the usual text size. */
const TIP_HEIGHT = 145;
/** The action bar, which holds Stop, with the tab bar under it. */
const BARS_HEIGHT = 160;

interface TipPlace {
  side: 'top' | 'bottom';
  /** The line that the arrow points at. */
  anchor: {left: number; top: number; width: number};
}

/** Above the target where there is room. Otherwise below it, but clear of the bars at the foot. */
export function placeTip(
  {x, y, width, height}: LayoutRectangle,
  app: Layout,
  insets: EdgeInsets,
  fontScale: number,
): TipPlace {
  const tipHeight = TIP_HEIGHT * fontScale;
  const foot = app.height - insets.bottom;
  if (y > Math.min(insets.top + tipHeight, app.height / 2)) {
    return {
      side: 'top',
      anchor: {left: x, top: Math.min(y, foot - size.target), width},
    };
  }
  const lowest = Math.min(y + height, foot - BARS_HEIGHT - tipHeight);
  const top = Math.max(lowest, insets.top + app.headerHeight);
  return {side: 'bottom', anchor: {left: x, top, width}};
}
