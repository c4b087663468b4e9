import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, space} from '../../utils';
import {moveWithArrows} from '../base/keys';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import {FieldLabel} from '../fields/Field';
import type {ChoiceProps} from './option';

interface SegmentedProps<Value> extends ChoiceProps<Value> {
  /** Shows the label above, as a field does. */
  labelled?: boolean;
}

export const Segmented = <Value extends string | number>({
  label,
  labelled,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode => {
  const styles = useStyles();
  return (
    <View>
      {labelled && <FieldLabel>{label}</FieldLabel>}
      <View
        role="radiogroup"
        aria-label={label}
        style={styles.track}
        {...moveWithArrows}>
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              style={styles.segment}
              onPress={() => onChange(option.value)}>
              <View style={[styles.thumb, chosen && styles.chosen]}>
                <Text
                  variant="strong"
                  color={chosen ? 'onAccent' : 'onHeader'}
                  align="center">
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.header,
  },
  segment: {flexGrow: 1, padding: space.xs, borderRadius: radius.control},
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control - space.xs,
  },
  chosen: {backgroundColor: colors.accent},
}));
