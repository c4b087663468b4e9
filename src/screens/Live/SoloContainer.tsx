import type {FC, PropsWithChildren} from 'react';
import type {Standing} from '../../../domain/timing';
import {useAppSelector} from '../../core';
import {selectIsConnected} from '../NewSession/receiver.slice';
import {Headline} from './Headline';
import {SoloDial} from './SoloDial';
import {useAthleteNow} from './useAthleteNow';
import {useElapsed, useStopwatch} from './useClocks';
import type {Scene} from './useScene';

interface SoloContainerProps {
  scene: Scene;
  athleteId: string;
}

interface TickingDialProps extends PropsWithChildren {
  scene: Scene;
  standing: Standing;
}

/** Its clocks tick without drawing its children again. */
const TickingDial: FC<TickingDialProps> = props => (
  <SoloDial
    {...props}
    elapsed={useElapsed(props.scene.workout)}
    stopwatch={useStopwatch(props.scene.workout, props.standing.activity)}
    isConnected={useAppSelector(selectIsConnected)}
  />
);

export const SoloContainer: FC<SoloContainerProps> = ({scene, athleteId}) => {
  const now = useAthleteNow(scene, athleteId);
  return (
    now && (
      <TickingDial scene={scene} standing={now.standing}>
        <Headline scene={scene} now={now} without={['distance', 'heartRate']} />
      </TickingDial>
    )
  );
};
