import {type FC, type ReactElement, useEffect, useRef, useState} from 'react';
import {
  type LayoutRectangle,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Tooltip from 'react-native-walkthrough-tooltip';
import {darkColors, radius, space, useLayout} from '../../utils';
import {scrollTo} from './attention';
import {placeTip} from './placeTip';

interface TipOverlayProps {
  target: View;
  children: ReactElement;
}

/** No event tells that a view has moved on the screen, as it does when its page scrolls. */
const FOLLOW_MS = 100;

/** A bubble that points at its target. Touches beside it reach the app. */
export const TipOverlay: FC<TipOverlayProps> = ({target, children}) => {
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

  const place = box && placeTip(box, app, insets, window.fontScale);

  return (
    <View ref={overlay} collapsable={false} style={styles.overlay}>
      {place && (
        <Tooltip
          isVisible
          content={children}
          placement={place.side}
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
          parentWrapperStyle={[styles.anchor, place.anchor]}>
          <View />
        </Tooltip>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  anchor: {position: 'absolute', height: 1, pointerEvents: 'none'},
  bubble: {
    padding: 0,
    borderRadius: radius.tile,
    backgroundColor: darkColors.line,
  },
});
