import type {FC} from 'react';
import type {IconName} from '../../utils';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {Touchable, type TouchableProps} from '../base/Touchable';
import type {Option} from '../controls/option';
import {usePillStyles} from './pillStyles';

interface PickerPillProps extends Omit<TouchableProps, 'children' | 'style'> {
  chosen: Omit<Option<unknown>, 'value'> | undefined;
  placeholder: string;
  /** Shown where the chosen option has no icon of its own. */
  icon?: IconName;
  endIcon: IconName;
  open: boolean;
  invalid: boolean;
  hideDetail?: boolean;
}

/** The closed state of a field whose value is picked, not typed. */
export const PickerPill: FC<PickerPillProps> = ({
  chosen,
  placeholder,
  icon,
  endIcon,
  open,
  invalid,
  hideDetail,
  ...props
}) => {
  const styles = usePillStyles();
  const text = chosen?.label ?? placeholder;
  const startIcon = chosen?.icon ?? icon;
  return (
    <Touchable
      {...props}
      aria-expanded={open}
      accessibilityValue={{text}}
      style={[styles.pill, open && styles.focused, invalid && styles.invalid]}>
      {startIcon && <Icon name={startIcon} color="link" />}
      <Text
        variant="value"
        color={chosen ? 'text' : 'quiet'}
        numberOfLines={1}
        style={styles.value}>
        {text}
      </Text>
      {chosen?.detail && !hideDetail ? (
        <Text variant="small" color="quiet" maxFontSizeMultiplier={1.2}>
          {chosen.detail}
        </Text>
      ) : null}
      <Icon name={endIcon} size={20} />
    </Touchable>
  );
};
