import {type ComponentRef, type FC, useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius, size, space, useLayout} from '../../utils';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {useKeyboardInset} from '../base/useKeyboardInset';
import {IconButton} from '../controls/IconButton';
import {ModalContent, type ModalProps} from './ModalContent';
import {MODAL_MS, useModalPhase} from './ModalQueue';
import {useFocusedInputScroll} from './useFocusedInputScroll';
import {useCloseOnBlur} from './screenFocus';

const HANDLE = {width: 40, height: 4, margin: 10};
const HANDLE_ROOM = HANDLE.height + 2 * HANDLE.margin;
const TALLEST_PERCENT = 90;

/** As tall as its content, which scrolls once it would cover the screen. */
export const Sheet: FC<ModalProps> = ({
  visible,
  title,
  onClose,
  onHidden,
  actions,
  children,
}) => {
  const styles = useStyles();
  const layout = useLayout();
  const {top, bottom} = useSafeAreaInsets();
  const focusedInputScrollProps = useFocusedInputScroll();
  const keyboardInset = useKeyboardInset();
  const phase = useModalPhase(visible, onHidden);
  useCloseOnBlur(visible, onClose);
  const sheet = useRef<ComponentRef<typeof BottomSheet>>(null);

  // The library needs a height, and glides to a new one each time that it is opened.
  const [headHeight, setHeadHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footHeight, setFootHeight] = useState(0);
  const height = Math.min(
    Math.ceil(HANDLE_ROOM + headHeight + bodyHeight + footHeight),
    (layout.height * TALLEST_PERCENT) / 100,
  );
  useEffect(() => {
    if (phase === 'open') {
      sheet.current?.open();
    } else {
      sheet.current?.close();
    }
  }, [phase, height]);

  // It reports our own closing too, and after a drag it calls the first handler that it was given.
  const onDismissed = useRef<() => void>(undefined);
  useEffect(() => {
    onDismissed.current = phase === 'open' ? onClose : undefined;
  });

  return (
    phase !== 'hidden' && (
      <BottomSheet
        ref={sheet}
        height={height}
        draggable
        closeOnPressBack
        openDuration={MODAL_MS}
        closeDuration={MODAL_MS}
        customStyles={{
          wrapper: [
            styles.scrim,
            {paddingTop: top, paddingBottom: keyboardInset},
          ],
          container: styles.sheet,
          draggableIcon: styles.handle,
        }}
        customModalProps={{
          'aria-label': title,
          statusBarTranslucent: true,
          supportedOrientations: ['portrait', 'landscape'],
        }}
        customAvoidingViewProps={{
          // `keyboardInset` replaces this: on Android, KeyboardAvoidingView observes only the
          // activity's window, and a Modal has its own.
          behavior: undefined,
          onAccessibilityEscape: onClose,
        }}
        onClose={() => onDismissed.current?.()}>
        <ModalContent closing={phase === 'closing'}>
          <Row
            style={styles.head}
            onLayout={event => setHeadHeight(event.nativeEvent.layout.height)}>
            <Text
              variant="title"
              level={2}
              numberOfLines={2}
              style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            {...focusedInputScrollProps}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}
            onContentSizeChange={(_, contentHeight) =>
              setBodyHeight(contentHeight)
            }>
            {children}
          </ScrollView>
          <View
            style={{paddingBottom: Math.max(space.lg, bottom - keyboardInset)}}
            onLayout={event => setFootHeight(event.nativeEvent.layout.height)}>
            {actions && (
              <Row wrap style={styles.actions}>
                {actions}
              </Row>
            )}
          </View>
        </ModalContent>
      </BottomSheet>
    )
  );
};

const useStyles = makeStyles(colors => ({
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    alignSelf: 'center',
    maxWidth: size.column,
    maxHeight: `${TALLEST_PERCENT}%`,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {...HANDLE, backgroundColor: colors.outline},
  head: {paddingLeft: space.xl, paddingRight: 10},
  title: {flex: 1},
  body: {gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.sm},
  actions: {paddingHorizontal: space.xl, paddingTop: space.sm},
}));
