import type {FC} from 'react';
import type {LapNoun} from '../../../domain/format';
import type {RankBy} from '../../../domain/model';
import {isClosed} from '../../../domain/timing';
import {
  Card,
  Field,
  CardHeading,
  FormTextField,
  type Option,
  Segmented,
} from '../../components';
import type {ExerciseForm} from '../../hooks/useExerciseForm';

interface RunsCardProps {
  form: ExerciseForm;
}

const getRankingOptions = (lapNoun: LapNoun): Option<RankBy>[] => [
  {
    value: 'best',
    label: `Best ${lapNoun}`,
    detail: `As in training: the fastest single ${lapNoun} leads.`,
  },
  {
    value: 'total',
    label: 'Total time',
    detail:
      'As in a race: whoever got furthest leads, then whoever got there first.',
  },
];

const ON_A_LOOP = {
  label: 'Count as rest after',
  hint: 'A lap that takes longer counts as a rest between two runs.',
};
const ON_A_LINE = {
  label: 'Cancel a start after',
  hint: 'A start with no finish by then gives no time. Keep it well above your slowest run.',
};

export const RunsCard: FC<RunsCardProps> = ({form: {formik}}) => {
  const {rankBy, segments} = formik.values;
  const isLoop = isClosed(segments);
  const rankingOptions = getRankingOptions(isLoop ? 'lap' : 'run');
  return (
    <Card>
      <CardHeading title="Ranking and rests" />
      <Field
        label="Rank by"
        hint={rankingOptions.find(({value}) => value === rankBy)?.detail}>
        <Segmented
          label="Rank by"
          options={rankingOptions}
          value={rankBy}
          onChange={value => formik.setFieldValue('rankBy', value)}
        />
      </Field>
      {isLoop && (
        <FormTextField
          name="lapsPerRun"
          label="Laps in a run"
          placeholder="No limit"
          inputMode="numeric"
          hint="After this many laps the athlete rests, until they pass the start again."
        />
      )}
      <FormTextField
        {...(isLoop ? ON_A_LOOP : ON_A_LINE)}
        name="restAfterS"
        placeholder="No limit"
        unit="seconds"
        inputMode="numeric"
      />
    </Card>
  );
};
