import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {moveWithArrows} from '../base/keys';
import {CheckRow} from '../controls/CheckRow';
import type {ChoiceProps} from '../controls/option';
import type {ModalProps} from './ModalContent';
import {Sheet} from './Sheet';

type ChoiceSheetProps<Value> = Omit<ChoiceProps<Value>, 'label'> & ModalProps;

/** One of a few options, below its children. A choice closes the sheet. */
export const ChoiceSheet = <Value extends string | number>({
  options,
  value,
  onChange,
  children,
  ...sheet
}: ChoiceSheetProps<Value>): ReactNode => (
  <Sheet {...sheet}>
    {children}
    <View
      role="radiogroup"
      aria-label={sheet.title}
      style={styles.options}
      {...moveWithArrows}>
      {options.map(option => (
        <CheckRow
          key={option.value}
          role="radio"
          title={option.label}
          detail={option.detail}
          icon={option.icon}
          checked={option.value === value}
          onChange={() => {
            sheet.onClose();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  options: {gap: 6},
});
