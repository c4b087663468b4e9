import type {FC} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius, space, useLayout} from '../../utils';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {ModalContent, type ModalProps} from './ModalContent';
import {MODAL_MS, useModalPhase} from './ModalQueue';
import {useFocusedInputScroll} from './useFocusedInputScroll';
import {useCloseOnBlur} from './screenFocus';

export const Dialog: FC<ModalProps> = ({
  visible,
  title,
  onClose,
  onHidden,
  actions,
  children,
}) => {
  const styles = useStyles();
  const {width, height} = useLayout();
  const insets = useSafeAreaInsets();
  const focusedInputScrollProps = useFocusedInputScroll();
  const phase = useModalPhase(visible, onHidden);
  useCloseOnBlur(visible, onClose);

  return (
    phase !== 'hidden' && (
      <Modal
        isVisible={phase === 'open'}
        aria-label={title}
        animationIn="fadeIn"
        animationOut="fadeOut"
        animationInTiming={MODAL_MS}
        animationOutTiming={MODAL_MS}
        backdropTransitionInTiming={MODAL_MS}
        backdropTransitionOutTiming={MODAL_MS}
        backdropOpacity={1}
        customBackdrop={
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={styles.scrim}
            onPress={visible ? onClose : undefined}
          />
        }
        deviceWidth={width}
        deviceHeight={height}
        statusBarTranslucent
        style={styles.modal}
        onBackButtonPress={onClose}>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.centre, {paddingTop: insets.top}]}>
          <View style={styles.dialog} onAccessibilityEscape={onClose}>
            <ModalContent closing={phase === 'closing'}>
              <ScrollView
                {...focusedInputScrollProps}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}>
                <Text variant="title" level={2}>
                  {title}
                </Text>
                {children}
              </ScrollView>
              {actions && (
                <Row wrap style={styles.actions}>
                  {actions}
                </Row>
              )}
            </ModalContent>
          </View>
        </KeyboardAvoidingView>
      </Modal>
    )
  );
};

const useStyles = makeStyles(colors => ({
  modal: {margin: 0},
  scrim: {flex: 1, backgroundColor: colors.scrim, cursor: 'auto'},
  centre: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {
    width: '90%',
    maxWidth: 440,
    maxHeight: '85%',
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  content: {gap: space.md, padding: space.xl},
  actions: {paddingHorizontal: space.xl, paddingBottom: space.xl},
}));
