import type {FC} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {
  darkTheme,
  makeStyles,
  radius,
  space,
  ThemeContext,
  useLayout,
} from '../../utils';
import {Icon} from '../base/Icon';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {Link} from '../controls/Link';
import type {Action} from './Banner';

interface ToastOptions {
  error?: boolean;
  /** Such as Undo. */
  action?: Action;
}

interface ToastPillProps extends ToastOptions {
  message: string;
  visible: boolean;
}

const GLANCE_MS = 3000;
const DECIDE_MS = 8000;

export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    props: {message, ...options},
    visibilityTime: options.action || options.error ? DECIDE_MS : GLANCE_MS,
  });
}

/** For a promise that rejects in words for the user. */
export const showFailure = ({message}: Error): void =>
  showToast(message, {error: true});

const ToastPill: FC<ToastPillProps> = ({message, visible, error, action}) => {
  const styles = useStyles();
  // A browser reads out only a status region that was there before its words.
  return (
    <View role="status" style={[styles.region, !action && styles.passive]}>
      {visible && (
        <Row style={styles.pill}>
          <Icon
            name={error ? 'alert-circle-outline' : 'check-circle'}
            color={error ? 'danger' : 'good'}
          />
          <Text variant="value" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Link
              label={action.label}
              // The toast's swipe gesture would otherwise cancel any press that moves 2 points.
              cancelable={false}
              onPress={() => {
                Toast.hide();
                action.onPress();
              }}
            />
          )}
        </Row>
      )}
    </View>
  );
};

const CONFIG: ToastConfig = {
  pill: ({props, isVisible}) => <ToastPill {...props} visible={isVisible} />,
};

/** Where toasts appear: under the header, clear of every bar of buttons. They are always dark. */
export const Toasts: FC = () => {
  const topOffset =
    useSafeAreaInsets().top + useLayout().headerHeight + space.xs;
  return (
    <ThemeContext value={darkTheme}>
      <Toast type="pill" config={CONFIG} topOffset={topOffset} />
    </ThemeContext>
  );
};

const useStyles = makeStyles(colors => ({
  region: {maxWidth: '92%'},
  passive: {pointerEvents: 'none'},
  pill: {
    maxWidth: 480,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  message: {flexShrink: 1, paddingVertical: 14},
}));
