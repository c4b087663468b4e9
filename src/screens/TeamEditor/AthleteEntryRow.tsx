import {type FC, useEffect, useRef} from 'react';
import {StyleSheet, type TextInput} from 'react-native';
import {Button, FieldRow, TextField} from '../../components';
import type {AthleteEntry} from '../../hooks/useAthleteEntry';
import {space} from '../../utils';
import {CHIP_INPUT, NAME_INPUT} from '../AthleteEditor/inputs';

interface AthleteEntryRowProps {
  entry: AthleteEntry;
}

/** Enter adds the athlete and returns to the name, with the keyboard still up. */
export const AthleteEntryRow: FC<AthleteEntryRowProps> = ({entry}) => {
  const nameInput = useRef<TextInput>(null);
  // A refusal at Save may come while the field is scrolled out of sight.
  useEffect(() => {
    if (entry.errors.name) {
      nameInput.current?.focus();
    }
  }, [entry.errors]);

  const add = (): void => {
    if (entry.add()) {
      nameInput.current?.focus();
    }
  };
  const addsOnEnter = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    // The web knows only this older name.
    blurOnSubmit: false,
    onSubmitEditing: add,
  } as const;

  return (
    <>
      <FieldRow>
        <TextField
          {...NAME_INPUT}
          {...addsOnEnter}
          ref={nameInput}
          label="Find or add athlete"
          placeholder="Name"
          value={entry.name}
          error={entry.errors.name}
          style={styles.name}
          onChangeText={name => entry.change({name})}
        />
        <TextField
          {...CHIP_INPUT}
          {...addsOnEnter}
          label="Chip ID"
          placeholder="Optional"
          value={entry.chipId}
          error={entry.errors.chipId}
          style={styles.chip}
          onChangeText={chipId => entry.change({chipId})}
        />
      </FieldRow>
      {!entry.isBlank && (
        <Button
          variant="outline"
          icon="plus"
          label="Add to the team"
          style={styles.add}
          onPress={add}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  name: {flex: 3},
  chip: {flex: 2},
  add: {marginBottom: space.sm},
});
