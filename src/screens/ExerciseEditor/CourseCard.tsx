import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {MODE_LABELS} from '../../../domain/format';
import {TIMING_MODES, type TimingMode} from '../../../domain/model';
import {
  Card,
  Field,
  Dropdown,
  FormTextField,
  Notice,
  Segmented,
  SPORT_OPTIONS,
} from '../../components';
import type {ExerciseForm} from '../../hooks/useExerciseForm';
import {space} from '../../utils';
import {CourseEditor} from './CourseEditor';

interface CourseCardProps {
  form: ExerciseForm;
  /** The exercise has workouts, but none whose laps compare with this course's. */
  startsAfresh: boolean;
}

const MODES = TIMING_MODES.map(value => ({value, label: MODE_LABELS[value]}));

const MODE_HINTS: Record<TimingMode, string> = {
  lap: 'The time of each lap of a loop.',
  split: 'The time since the start.',
  intermediate: 'The time between two transmitters.',
};

export const CourseCard: FC<CourseCardProps> = ({form, startsAfresh}) => {
  const {values, errors, setFieldValue} = form.formik;
  return (
    <Card style={styles.card}>
      <View style={styles.pair}>
        <FormTextField
          name="name"
          label="Name"
          autoComplete="off"
          style={styles.half}
        />
        <Dropdown
          label="Sport"
          options={SPORT_OPTIONS}
          value={values.sport}
          style={styles.half}
          onChange={sport => setFieldValue('sport', sport)}
        />
      </View>
      <Field
        label="Timing mode"
        hint={MODE_HINTS[values.mode]}
        error={errors.mode}>
        <Segmented
          label="Timing mode"
          options={MODES}
          value={values.mode}
          onChange={form.setMode}
        />
      </Field>
      <CourseEditor form={form} />
      {startsAfresh && (
        <Notice message="Past workouts keep their own course. Personal bests start afresh on this one." />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0},
  pair: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  half: {flexGrow: 1, flexBasis: 220, maxWidth: '100%'},
});
