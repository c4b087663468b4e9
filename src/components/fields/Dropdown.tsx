import {type ReactNode, useId, useMemo, useState} from 'react';
import {Keyboard, View, type ViewStyle} from 'react-native';
import {Dropdown as ElementDropdown} from 'react-native-element-dropdown';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  type IconName,
  makeStyles,
  radius,
  size,
  space,
  useLayout,
  useTheme,
} from '../../utils';
import {moveWithArrows} from '../base/keys';
import {Text} from '../base/Text';
import {useKeyboardInset} from '../base/useKeyboardInset';
import type {ChoiceProps, Option} from '../controls/option';
import {DropdownOption} from './DropdownOption';
import {Field, type FieldProps} from './Field';
import {asListbox} from './listRoles';
import {PickerPill} from './PickerPill';
import {SearchField} from './SearchField';
import {useListPlacement} from './useListPlacement';

interface DropdownProps<Value> extends ChoiceProps<Value>, FieldProps {
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  /** Shows an option's `detail` in the list only, not in the closed field. */
  hideDetail?: boolean;
}

/** Up to this many options, which is the list of sports, scrolling beats typing. */
const LONGEST_WITHOUT_SEARCH = 12;

/** Positions the list above the keyboard, which would otherwise cover the search results. */
function useKeyboardAvoidingStyle(): ViewStyle | null {
  const keyboardInset = useKeyboardInset();
  const top = useSafeAreaInsets().top + space.sm;
  const maxHeight = useLayout().height - keyboardInset - top - space.sm;
  return keyboardInset > 0 ? {position: 'absolute', top, maxHeight} : null;
}

export const Dropdown = <Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  icon,
  disabled,
  hideDetail,
  ...field
}: DropdownProps<Value>): ReactNode => {
  const styles = useStyles();
  const {colors} = useTheme();
  const listId = useId();
  const noteId = useId();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > LONGEST_WITHOUT_SEARCH;
  const keyboardAvoidingStyle = useKeyboardAvoidingStyle();
  const {triggerRef, placement, measureTrigger} = useListPlacement();
  // The library writes an index into each option that it is given.
  const data = useMemo(() => options.map(option => ({...option})), [options]);

  return (
    <Field {...field} noteId={noteId}>
      <ElementDropdown
        {...placement}
        mode="auto"
        data={data}
        value={value}
        labelField="label"
        valueField="value"
        inverted={false}
        autoScroll={false}
        search={isSearchable}
        activeColor={colors.tint}
        containerStyle={[styles.list, isSearchable && keyboardAvoidingStyle]}
        modalProps={{'aria-label': field.label, ...moveWithArrows}}
        flatListProps={{
          ...asListbox,
          id: listId,
          accessibilityLabel: field.label,
          initialNumToRender: LONGEST_WITHOUT_SEARCH,
          ListEmptyComponent: (
            <Text color="quiet" style={styles.empty}>
              {query ? 'Nothing matches.' : 'Nothing to choose yet.'}
            </Text>
          ),
        }}
        onChange={(option: Option<Value>) => onChange(option.value)}
        onChangeText={setQuery}
        renderTrigger={(open, toggle) => (
          <PickerPill
            ref={triggerRef}
            role="combobox"
            aria-label={field.label}
            aria-controls={open ? listId : undefined}
            aria-describedby={noteId}
            chosen={options.find(option => option.value === value)}
            endIcon={open ? 'chevron-up' : 'chevron-down'}
            invalid={Boolean(field.error)}
            onPress={() => {
              Keyboard.dismiss();
              measureTrigger();
              toggle();
            }}
            {...{open, placeholder, icon, disabled, hideDetail}}
          />
        )}
        renderItem={(option, chosen) => (
          <DropdownOption option={option} chosen={chosen} />
        )}
        renderInputSearch={search => (
          <View style={styles.search}>
            <SearchField label="Search" value={query} onChangeText={search} />
          </View>
        )}
      />
    </Field>
  );
};

const useStyles = makeStyles(colors => ({
  list: {
    marginTop: 2,
    marginBottom: 6,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: size.outline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    shadowOpacity: 0,
    elevation: 0,
  },
  search: {padding: space.sm},
  empty: {padding: 14},
}));
