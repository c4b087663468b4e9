import {type FC, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {fittedSize, Text, usePillStyles} from '../../components';
import {fonts, MAX_FONT_SCALE, useFontScale, useTheme} from '../../utils';

interface DistanceInputProps {
  label: string;
  value: string;
  unit: string;
  error: string | undefined;
  onChangeText: (typed: string) => void;
  onBlur: () => void;
}

const MAX_WIDTH = 120;
/** A longer value needs the unit's width too. */
const MAX_LENGTH_WITH_UNIT = 6;

/** A field narrow enough for three to stand under the track of a small phone. */
export const DistanceInput: FC<DistanceInputProps> = ({
  label,
  unit,
  error,
  onBlur,
  ...input
}) => {
  const pill = usePillStyles();
  const {colors, dark} = useTheme();
  const [focused, setFocused] = useState(false);
  const maxWidth = MAX_WIDTH * useFontScale();
  const fontSize = Math.max(12, fittedSize(input.value, 18, 4));
  return (
    <View
      style={[
        pill.pill,
        styles.pill,
        {maxWidth},
        focused && pill.focused,
        Boolean(error) && pill.invalid,
      ]}>
      <TextInput
        {...input}
        aria-label={`${label}, in ${unit}`}
        aria-invalid={Boolean(error)}
        accessibilityHint={error}
        inputMode="decimal"
        enterKeyHint="done"
        placeholder="–"
        placeholderTextColor={colors.quiet}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[pill.input, styles.input, {fontSize}]}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
      />
      {input.value.length <= MAX_LENGTH_WITH_UNIT && (
        <Text aria-hidden color="quiet">
          {unit}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    width: '100%',
    gap: 0,
    paddingLeft: 6,
    paddingRight: 10,
  },
  input: {fontFamily: fonts.figureBold, textAlign: 'center'},
});
