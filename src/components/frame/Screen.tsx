import {
  type FC,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useState,
} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  getWashStops,
  makeStyles,
  size,
  space,
  useLayout,
  useTheme,
} from '../../utils';
import {Gradient} from '../base/Gradient';
import {ACTION_BAR_PADDING, ActionBar} from './ActionBar';
import {AsideLayout} from './AsideLayout';
import {ChromeContext} from './chrome';
import {Header} from './Header';

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** `false` for content that fills the page and scrolls by itself, such as a list. */
  scroll?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Lets the content span a wide window, instead of keeping to one column. */
  fullWidth?: boolean;
  /** Cards that follow `children`, or form a second column in a wide window. */
  aside?: ReactNode;
  /** The buttons of the action bar. */
  actions?: ReactNode;
  /** Takes the place of going back in the stack. */
  onBack?: () => void;
}

/** Keeps a field's error line, and the start of what follows, above the keyboard. */
const ABOVE_KEYBOARD = 72;

/** In a shorter window, the header, action bar and keyboard would leave no space for the input. */
const STICKY_ACTIONS_MIN_WINDOW_HEIGHT = 600;

const TWO_COLUMNS_MIN_WINDOW_WIDTH = 1000;
const TWO_COLUMNS_MAX_WIDTH = 1100;

export const Screen: FC<ScreenProps> = ({
  title,
  scroll = true,
  scrollRef,
  fullWidth,
  aside,
  actions,
  onBack,
  children,
}) => {
  const styles = useStyles();
  const {dark} = useTheme();
  const {gutter, width, height, wide} = useLayout();
  const insets = useSafeAreaInsets();
  const {
    tabs,
    banner,
    accountArea,
    onTitle,
    onBack: goBack,
  } = useContext(ChromeContext);

  const [actionBarHeight, setActionBarHeight] = useState(0);

  useEffect(() => {
    // A loading screen has an empty `title`, which must not replace its route's default.
    if (title) {
      onTitle?.(title);
    }
  }, [onTitle, title]);

  const bottomInset = tabs === 'bar' ? 0 : insets.bottom;
  // KeyboardStickyView assumes that it is at the bottom of the window, not above a tab bar.
  const hasStickyActions =
    Boolean(actions) &&
    tabs !== 'bar' &&
    height >= STICKY_ACTIONS_MIN_WINDOW_HEIGHT;
  // The keyboard covers the padding that the action bar adds for the safe area.
  const keyboardOverlap = Math.max(0, bottomInset - ACTION_BAR_PADDING);
  const stickyHeight = hasStickyActions ? actionBarHeight - keyboardOverlap : 0;
  const sides = {
    paddingLeft: insets.left + (tabs === 'rail' ? size.rail : 0),
    paddingRight: insets.right,
  };
  const hasTwoColumns = Boolean(aside) && width >= TWO_COLUMNS_MIN_WINDOW_WIDTH;
  const maxContentWidth = hasTwoColumns ? TWO_COLUMNS_MAX_WIDTH : size.column;
  const column = [
    styles.column,
    !fullWidth && {maxWidth: maxContentWidth + 2 * gutter},
  ];
  const gutters = {paddingHorizontal: gutter};
  const content = [
    column,
    gutters,
    styles.content,
    {paddingTop: gutter, paddingBottom: gutter + (actions ? 0 : bottomInset)},
  ];

  const body = aside ? (
    <AsideLayout aside={aside} hasTwoColumns={hasTwoColumns}>
      {children}
    </AsideLayout>
  ) : (
    children
  );

  return (
    <View style={styles.page}>
      <Gradient direction="down" stops={getWashStops(dark, height)} />
      <Header
        title={title}
        onBack={onBack ?? goBack}
        accountArea={accountArea}
      />
      <View role="main" style={[styles.fill, sides]}>
        <View style={[column, gutters]}>{banner}</View>
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={ABOVE_KEYBOARD + stickyHeight}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={content}>
            {body}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[content, styles.fill]}>{body}</View>
        )}
        {actions && (
          <KeyboardStickyView
            testID="actionBar"
            enabled={hasStickyActions}
            offset={{opened: keyboardOverlap}}
            style={[column, wide && gutters]}
            onLayout={event =>
              setActionBarHeight(event.nativeEvent.layout.height)
            }>
            <ActionBar bottomInset={bottomInset}>{actions}</ActionBar>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  page: {flex: 1, overflow: 'hidden', backgroundColor: colors.page},
  fill: {flex: 1},
  column: {width: '100%', alignSelf: 'center'},
  content: {flexGrow: 1, gap: space.xl},
}));
