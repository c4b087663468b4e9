import {type FC, type ReactNode, type Ref, useId, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {
  type IconName,
  MAX_FONT_SCALE,
  size,
  space,
  useTheme,
} from '../../utils';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {IconButton} from '../controls/IconButton';
import {Field, type FieldProps} from './Field';
import {usePillStyles} from './pillStyles';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Hides the text, with a button that shows it. */
  password?: boolean;
  /** After the text, such as `m`. */
  unit?: string;
  /** An `IconButton` at the end of the pill. */
  button?: ReactNode;
  ref?: Ref<TextInput>;
}

export const TextField: FC<TextFieldProps> = ({
  label,
  error,
  hint,
  bare,
  style,
  icon,
  password,
  unit,
  button,
  onFocus,
  onBlur,
  ...input
}) => {
  const pill = usePillStyles();
  const {colors, dark} = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  const end = password ? (
    <IconButton
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={revealed ? 'Hide password' : 'Show password'}
      color="quiet"
      onPress={() => setRevealed(!revealed)}
    />
  ) : (
    button
  );

  return (
    <Field {...{label, error, hint, bare, style, noteId}}>
      <View
        style={[
          pill.pill,
          focused && pill.focused,
          Boolean(error) && pill.invalid,
        ]}>
        {icon && <Icon name={icon} color="quiet" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={noteId}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={dark ? 'dark' : 'light'}
          // On iOS, a numeric keypad has no return key unless `enterKeyHint` is set.
          enterKeyHint={input.inputMode === 'numeric' ? 'done' : undefined}
          {...(password && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
          style={[pill.input, input.multiline && styles.multiline]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {unit ? <Text color="quiet">{unit}</Text> : null}
        {end && <View style={styles.end}>{end}</View>}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  multiline: {
    minHeight: 120,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
  end: {marginVertical: -size.outline, marginLeft: -space.sm, marginRight: -14},
});
