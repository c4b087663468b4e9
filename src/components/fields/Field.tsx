import type {FC, PropsWithChildren} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {space, typography} from '../../utils';
import {Text} from '../base/Text';
import {useAlertAnnouncement} from '../feedback/useAlertAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  /** Stands in the error's line while there is no error. */
  hint?: string;
  /** Only the pill, without the label above it and the line below. */
  bare?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FrameProps extends FieldProps, PropsWithChildren {
  /** Lets the control name the line below as its description. */
  noteId?: string;
}

/** Hidden from screen readers, which hear the same words as the control's name. */
export const FieldLabel: FC<PropsWithChildren> = ({children}) => (
  <Text aria-hidden variant="label" style={styles.label}>
    {children}
  </Text>
);

/** A label, a control, and a line kept for its error so that the form never jumps. */
export const Field: FC<FrameProps> = ({
  label,
  error,
  hint,
  bare,
  noteId,
  style,
  children,
}) => {
  useAlertAnnouncement(error);
  return (
    <View style={style}>
      {!bare && <FieldLabel>{label}</FieldLabel>}
      {children}
      <View
        id={noteId}
        aria-live="polite"
        style={[styles.note, !bare && styles.kept]}>
        {error || hint ? (
          <Text variant="caption" color={error ? 'danger' : 'quiet'}>
            {error || hint}
          </Text>
        ) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  label: {marginHorizontal: space.lg, marginBottom: 2},
  note: {marginHorizontal: space.lg},
  kept: {minHeight: typography.caption.lineHeight + 2, paddingTop: 2},
});
