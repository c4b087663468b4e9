import type {FC} from 'react';
import {Icon} from '../base/Icon';
import {ListRow, type ListRowProps} from '../cards/ListRow';

const MARKS = {
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
} as const;

interface CheckRowProps extends Omit<
  ListRowProps,
  'onPress' | 'chevron' | 'tone'
> {
  /** `radio` where only one row can be chosen. */
  role?: keyof typeof MARKS;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export const CheckRow: FC<CheckRowProps> = ({
  role = 'checkbox',
  checked,
  onChange,
  children,
  ...props
}) => (
  <ListRow
    {...props}
    role={role}
    aria-checked={checked}
    tone={checked && role === 'radio' ? 'best' : 'plain'}
    chevron={false}
    onPress={() => onChange(!checked)}>
    {children}
    <Icon
      name={MARKS[role][checked ? 'on' : 'off']}
      size={24}
      color={checked ? 'link' : 'quiet'}
    />
  </ListRow>
);
