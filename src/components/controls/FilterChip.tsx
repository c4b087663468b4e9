import type {FC} from 'react';
import type {IconName} from '../../utils';
import {Button} from './Button';

interface FilterChipProps {
  label: string;
  icon?: IconName;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export const FilterChip: FC<FilterChipProps> = ({
  label,
  icon,
  checked,
  onChange,
}) => (
  <Button
    role="checkbox"
    aria-checked={checked}
    label={label}
    icon={checked ? 'check' : icon}
    variant={checked ? 'primary' : 'outline'}
    onPress={() => onChange(!checked)}
  />
);
