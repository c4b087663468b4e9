import {memo, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {outOfTabOrder} from '../base/keys';
import {ModalQueue} from './ModalQueue';

/** The props that a sheet and a dialog share. */
export interface ModalProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  /** The user has dismissed it: set `visible` to false. */
  onClose: () => void;
  /** It has left the screen, so iOS can show a view of its own, such as the share sheet. */
  onHidden?: () => void;
  /** Buttons, which stay in view below the scrolling content. */
  actions?: ReactNode;
}

interface ModalContentProps extends PropsWithChildren {
  closing: boolean;
}

const Held = memo<ModalContentProps>(
  ({children}) => children,
  (_, next) => next.closing,
);

/** While a modal closes, it keeps showing what it last showed, and takes no second press. */
export const ModalContent = ({
  closing,
  children,
}: ModalContentProps): ReactNode => (
  <View
    aria-hidden={closing}
    {...(closing && outOfTabOrder)}
    style={[styles.content, closing && styles.closing]}>
    <ModalQueue>
      <Held closing={closing}>{children}</Held>
    </ModalQueue>
  </View>
);

const styles = StyleSheet.create({
  content: {flexShrink: 1},
  closing: {pointerEvents: 'none'},
});
