import {type CSSProperties, type FC, useId, useState} from 'react';
import {View} from 'react-native';
import {size, typography, useTheme} from '../../utils';
import type {DateFieldProps} from './dateFieldProps';
import {Field} from './Field';
import {usePillStyles} from './pillStyles';

export const DateField: FC<DateFieldProps> = ({value, onChange, ...field}) => {
  const pill = usePillStyles();
  const {colors, dark} = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const colorScheme = dark ? 'dark' : 'light';

  return (
    <Field {...field} noteId={noteId}>
      <View
        style={[
          pill.pill,
          focused && pill.focused,
          Boolean(field.error) && pill.invalid,
        ]}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          aria-describedby={noteId}
          value={value ?? ''}
          // Without a last day, browsers let the year run to six digits.
          max="9999-12-31"
          style={{...inputStyle, color: colors.text, colorScheme}}
          onChange={event => onChange(event.target.value || null)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
    </Field>
  );
};

const inputStyle: CSSProperties = {
  width: '100%',
  minWidth: 0,
  height: size.target - 2 * size.outline,
  padding: 0,
  border: 0,
  background: 'none',
  fontFamily: typography.value.fontFamily,
  fontSize: typography.value.fontSize,
};
