import type {FC} from 'react';
import {PassForm} from './PassForm';
import {Section} from './Section';
import {SimulatorSwitch} from './Switch';
import type {Tools} from './tools';
import {useValue} from './tools';

const MODES = [
  {label: 'Automatic', manual: false},
  {label: 'Manual', manual: true},
];
const FIRST_STRAY_CHIP = 2291;

export const PassesSection: FC<Tools> = ({simulator, services}) => {
  const switches = useValue(simulator.switches);

  const sendUnknownChip = (): void => {
    const live = services.recorder.live.get();
    const known = new Set([
      ...services.store.records.get().athlete.map(({chipId}) => chipId),
      ...(live?.standings.flatMap(({chipIds}) => chipIds) ?? []),
    ]);
    let number = FIRST_STRAY_CHIP;
    while (known.has(`C-${number}`)) {
      number += 1;
    }
    simulator.send({
      chipId: `C-${number}`,
      transmitterId: live?.workout.exercise.segments[0]?.fromTx ?? 1,
    });
  };

  return (
    <Section title="Passes">
      <div
        role="radiogroup"
        aria-label="Who sends the passes"
        className="modes">
        {MODES.map(({label, manual}) => (
          <label key={label}>
            <input
              type="radio"
              name="mode"
              checked={switches.manual === manual}
              onChange={() => simulator.flip({manual})}
            />
            {label}
          </label>
        ))}
      </div>
      {switches.manual ? (
        <PassForm
          live={services.recorder.live}
          onSend={pass => simulator.send(pass)}
        />
      ) : (
        <>
          <p>
            Once a session is under way, its athletes run its course. One
            without a chip borrows a spare.
          </p>
          <SimulatorSwitch
            label="Skip the waits"
            name="skipsWaits"
            simulator={simulator}
          />
        </>
      )}
      <button type="button" onClick={sendUnknownChip}>
        Send an unknown chip
      </button>
    </Section>
  );
};
