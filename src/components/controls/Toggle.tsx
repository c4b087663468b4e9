import type {FC} from 'react';
import {Platform, type StyleProp, View, type ViewStyle} from 'react-native';
import ToggleSwitch from 'toggle-switch-react-native';
import {makeStyles, radius, size, useTheme} from '../../utils';
import {outOfTabOrder} from '../base/keys';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

interface ToggleProps {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Toggle: FC<ToggleProps> = ({
  label,
  detail,
  checked,
  onChange,
  disabled,
  style,
}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={checked}
      disabled={disabled}
      style={[styles.row, style]}
      onPress={() => onChange(!checked)}>
      {/* The library's switch has no role or state, so it only draws, and the row takes the press. */}
      <View aria-hidden style={styles.drawing} {...outOfTabOrder}>
        <ToggleSwitch
          isOn={checked}
          onColor={colors.accent}
          offColor={colors.card}
          trackOffStyle={styles.trackOff}
          thumbOnStyle={styles.thumbOn}
          thumbOffStyle={styles.thumbOff}
          animationSpeed={150}
          useNativeDriver={Platform.OS !== 'web'}
        />
      </View>
      <View style={styles.words}>
        <Text variant="value">{label}</Text>
        {detail ? (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
};

const flat = {shadowOpacity: 0, elevation: 0};

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radius.row,
  },
  drawing: {pointerEvents: 'none'},
  trackOff: {
    padding: 10,
    borderWidth: size.outline,
    borderColor: colors.outline,
  },
  thumbOn: {...flat, backgroundColor: colors.onAccent},
  thumbOff: {...flat, width: 14, height: 14, backgroundColor: colors.outline},
  words: {flexShrink: 1},
}));
