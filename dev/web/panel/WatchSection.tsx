import {type FC, useState} from 'react';
import {FACE_SIZE} from '../../../watch/face';
import {WatchApp} from '../../../watch/WatchApp';
import {Section} from './Section';
import {Switch} from './Switch';
import type {Tools} from './tools';
import {useValue} from './tools';
import './watch.css';

export const WatchSection: FC<Tools> = ({watch}) => {
  const [round, setRound] = useState(true);
  const buzzes = useValue(watch.buzzes);
  return (
    <Section title="Watch">
      <figure
        aria-label="Watch screen"
        className={round ? 'watch round' : 'watch'}>
        <WatchApp platform={watch.wrist} round={round} size={FACE_SIZE} />
        {buzzes > 0 && <span key={buzzes} className="buzz" />}
      </figure>
      <p>The Wear OS app. Its rim lights up for a buzz.</p>
      <Switch label="Round screen" isOn={round} onChange={setRound} />
      <Switch
        label="Watch near the phone"
        isOn={useValue(watch.reachable)}
        onChange={watch.reachable.set}
      />
    </Section>
  );
};
