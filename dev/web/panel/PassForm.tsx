import type {FC, FormEvent} from 'react';
import {useState} from 'react';
import {object, ValidationError} from 'yup';
import {LIMITS} from '../../../domain/model';
import {chipIdField, wholeNumberField} from '../../../domain/validation/fields';
import type {Observable} from '../../../src/services/observable';
import type {LiveSession} from '../../../src/services/recorder';
import type {HeardPass} from '../../simulator/SimulatedReceiver';
import {useValue} from './tools';

const LABELS = {chipId: 'Chip', transmitterId: 'Transmitter', tMs: 'tMs'};

const passSchema = object({
  chipId: chipIdField.required('Enter a chip id'),
  transmitterId: wholeNumberField(0, LIMITS.transmitterId),
  tMs: wholeNumberField(0, 2 ** 48 - 1),
});

interface PassFormProps {
  live: Observable<LiveSession | null>;
  onSend(pass: HeardPass): void;
}

export const PassForm: FC<PassFormProps> = ({live, onSend}) => {
  const roster = useValue(live)?.workout.roster ?? [];
  const wearers = roster.flatMap(({name, chipId}) =>
    chipId ? {name, chipId} : [],
  );
  const [typed, setTyped] = useState<Partial<typeof LABELS>>({});
  const [outcome, setOutcome] = useState<HeardPass | ValidationError>();
  const values = {
    chipId: wearers[0]?.chipId ?? '',
    transmitterId: '1',
    tMs: '0',
    ...typed,
  };
  const refusal = ValidationError.isError(outcome) ? outcome : null;

  const send = (event: FormEvent): void => {
    event.preventDefault();
    passSchema.validate(values).then(pass => {
      onSend(pass);
      setOutcome(pass);
    }, setOutcome);
  };

  const field = (name: keyof typeof LABELS) => (
    <label>
      {LABELS[name]}
      <input
        value={values[name]}
        autoComplete="off"
        aria-invalid={refusal?.path === name}
        aria-describedby="pass-outcome"
        onChange={({target}) => setTyped({...typed, [name]: target.value})}
        {...(name === 'chipId' ? {list: 'worn-chips'} : {inputMode: 'numeric'})}
      />
    </label>
  );

  return (
    <form onSubmit={send}>
      <div className="row">
        {field('chipId')}
        {field('transmitterId')}
        {field('tMs')}
      </div>
      <datalist id="worn-chips">
        {wearers.map(({name, chipId}) => (
          <option key={chipId} value={chipId} label={name} />
        ))}
      </datalist>
      <p
        id="pass-outcome"
        aria-live="polite"
        className={refusal ? 'problem' : undefined}>
        {describe(outcome)}
      </p>
      <button type="submit">Send pass</button>
    </form>
  );
};

function describe(outcome: HeardPass | ValidationError | undefined): string {
  if (!outcome) {
    return 'Only what you type is sent. Choose this before the session begins.';
  }
  return ValidationError.isError(outcome)
    ? outcome.message
    : `Sent ${outcome.chipId} at transmitter ${outcome.transmitterId}, tMs ${outcome.tMs}.`;
}
