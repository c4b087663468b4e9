import {type FC, type ReactElement, useEffect, useRef, useState} from 'react';
import {type LayoutRectangle, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Tooltip from 'react-native-walkthrough-tooltip';
import {makeStyles, radius, size, space, useLayout} from '../../utils';
import {scrollTo} from './attention';

interface TipOverlayProps {
  target: View;
  children: ReactElement;
}

/** No event tells that a view has moved on the screen, as it does when its page scrolls. */
const FOLLOW_MS = 100;
/** About the height of a tip with its arrow, at the usual text size. */
const TIP_HEIGHT = 170;

/** A bubble that points at its target. Touches beside it reach the app. */
export const TipOverlay: FC<TipOverlayProps> = ({target, children}) => {
  const styles = useStyles();
  const app = useLayout();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const overlay = useRef<View>(null);
  const [box, setBox] = useState<LayoutRectangle>();

  useEffect(() => {
    const follow = (): void =>
      overlay.current?.measureInWindow((left, top) =>
        target.measureInWindow((x, y, width, height) => {
          const now = {x: x - left, y: y - top, width, height};
          setBox(last =>
            JSON.stringify(last) === JSON.stringify(now) ? last : now,
          );
        }),
      );
    scrollTo(target);
    follow();
    const timer = setInterval(follow, FOLLOW_MS);
    return () => clearInterval(timer);
  }, [target]);

  // A target that is scrolled out of sight is pointed at from the nearest edge.
  const inSight = (y: number): number =>
    Math.min(
      Math.max(y, insets.top + app.headerHeight),
      app.height - size.target,
    );
  const roomAbove = insets.top + TIP_HEIGHT * window.fontScale;

  return (
    <View ref={overlay} collapsable={false} style={styles.overlay}>
      {box && (
        <Tooltip
          isVisible
          content={children}
          placement={
            box.y > Math.min(roomAbove, app.height / 2) ? 'top' : 'bottom'
          }
          useReactNativeModal={false}
          showChildInTooltip={false}
          closeOnBackgroundInteraction={false}
          closeOnContentInteraction={false}
          disableShadow
          backgroundColor="transparent"
          childContentSpacing={space.sm}
          contentStyle={styles.bubble}
          displayInsets={{
            top: insets.top + space.sm,
            bottom: insets.bottom,
            left: insets.left + space.lg,
            right: insets.right + space.lg + window.width - app.width,
          }}
          parentWrapperStyle={[
            styles.anchor,
            {
              left: box.x,
              top: inSight(box.y),
              width: box.width,
              height: inSight(box.y + box.height) - inSight(box.y),
            },
          ]}>
          <View />
        </Tooltip>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  anchor: {position: 'absolute', maxHeight: '30%', pointerEvents: 'none'},
  bubble: {padding: 0, borderRadius: radius.tile, backgroundColor: colors.text},
}));
