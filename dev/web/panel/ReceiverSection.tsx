import type {FC} from 'react';
import {Section} from './Section';
import {SimulatorSwitch} from './Switch';
import type {Tools} from './tools';
import {useValue} from './tools';

export const ReceiverSection: FC<Tools> = ({simulator}) => {
  const {inReach} = useValue(simulator.switches);
  return (
    <Section title="Receiver">
      <div className="row">
        <button
          type="button"
          onClick={() => simulator.flip({inReach: !inReach})}>
          {inReach ? 'Drop the link' : 'Restore the link'}
        </button>
        <button type="button" onClick={() => simulator.restart()}>
          Restart it
        </button>
      </div>
      {!inReach && (
        <p>It is out of reach, and keeps the passes that it hears.</p>
      )}
      <SimulatorSwitch
        label="A second receiver nearby"
        name="secondReceiver"
        simulator={simulator}
      />
    </Section>
  );
};
