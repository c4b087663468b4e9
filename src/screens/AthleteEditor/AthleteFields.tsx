import {FormikProvider} from 'formik';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, FormTextField} from '../../components';
import type {AthleteForm} from '../../hooks/useAthleteForm';
import {space} from '../../utils';
import {ChipListenerView} from './ChipListenerView';
import {CHIP_INPUT, NAME_INPUT} from './inputs';

interface AthleteFieldsProps {
  form: AthleteForm;
}

export const AthleteFields: FC<AthleteFieldsProps> = ({
  form: {formik, owner, listener, save},
}) => {
  const takesChip = owner?.id === formik.values.takeChipFrom;
  return (
    <FormikProvider value={formik}>
      <View>
        <FormTextField
          {...NAME_INPUT}
          name="name"
          label="Name"
          onSubmitEditing={save}
        />
        <FormTextField
          {...CHIP_INPUT}
          name="chipId"
          label="Chip ID"
          hint={
            takesChip
              ? `${owner.name} will have no chip. Past workouts stay as they are.`
              : 'Printed on the chip. You can leave it for later.'
          }
          onSubmitEditing={save}
        />
        <View style={styles.chipActions}>
          {owner && !takesChip && (
            <Button
              variant="outline"
              icon="account-arrow-right-outline"
              label={`Take it from ${owner.name}`}
              onPress={() => formik.setFieldValue('takeChipFrom', owner.id)}
            />
          )}
          {listener && <ChipListenerView {...listener} />}
        </View>
        <FormTextField
          name="maxHr"
          label="Maximum heart rate"
          unit="bpm"
          inputMode="numeric"
          hint="Optional. Shows heart rate as a percentage."
          onSubmitEditing={save}
        />
      </View>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  chipActions: {gap: space.sm, marginTop: space.sm, marginBottom: space.xl},
});
