import type {FC} from 'react';
import {useState} from 'react';
import {countOf} from '../../../domain/format';
import {sampleSeason} from '../../samples/season';
import {Section} from './Section';
import type {Tools} from './tools';

export const SampleSection: FC<Tools> = ({services}) => {
  const [note, setNote] = useState(
    'Adds a club in four sports, with five months of training.',
  );

  const load = (): void => {
    const season = sampleSeason();
    services.store.save(season).then(
      () =>
        setNote(
          `Loaded a season of ${countOf(season.workout.length, 'workout')}.`,
        ),
      (error: Error) => setNote(error.message),
    );
  };

  return (
    <Section title="Sample data">
      <p aria-live="polite">{note}</p>
      <button type="button" onClick={load}>
        Load a sample season
      </button>
    </Section>
  );
};
