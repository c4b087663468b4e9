import type {FC} from 'react';
import {keptObservable} from '../acrossReloads';
import {DeviceSection} from './DeviceSection';
import {MailSection} from './MailSection';
import {PassesSection} from './PassesSection';
import {ReceiverSection} from './ReceiverSection';
import {SampleSection} from './SampleSection';
import type {Tools} from './tools';
import {useValue} from './tools';
import {WatchSection} from './WatchSection';

const unfolded = keptObservable('unfolded', true);

export const Panel: FC<Tools> = tools => {
  const isOpen = useValue(unfolded);
  return (
    <aside aria-label="Simulator" className={isOpen ? undefined : 'folded'}>
      <div className="top">
        <h2 hidden={!isOpen}>Simulator</h2>
        <button
          type="button"
          aria-expanded={isOpen}
          onClick={() => unfolded.set(!isOpen)}>
          {isOpen ? 'Fold away' : 'Show the simulator'}
        </button>
      </div>
      <div hidden={!isOpen}>
        <PassesSection {...tools} />
        <WatchSection {...tools} />
        <ReceiverSection {...tools} />
        <DeviceSection {...tools} />
        <SampleSection {...tools} />
        <MailSection />
      </div>
    </aside>
  );
};
