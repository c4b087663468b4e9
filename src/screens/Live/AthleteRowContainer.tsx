import {memo} from 'react';
import {AthleteRow} from './AthleteRow';
import type {Columns} from './columns';
import {StopwatchContainer} from './StopwatchContainer';
import {useAthleteNow} from './useAthleteNow';
import type {Scene} from './useScene';

interface AthleteRowContainerProps {
  scene: Scene;
  columns: Columns;
  athleteId: string;
  onOpen: (athleteId: string) => void;
}

export const AthleteRowContainer = memo<AthleteRowContainerProps>(
  ({scene, columns, athleteId, onOpen}) => {
    const now = useAthleteNow(scene, athleteId);
    return (
      now && (
        <AthleteRow
          {...{scene, columns, now}}
          stopwatch={
            <StopwatchContainer
              workout={scene.workout}
              standing={now.standing}
            />
          }
          onPress={() => onOpen(athleteId)}
        />
      )
    );
  },
);
