import type {FC} from 'react';
import {Card, EmptyState, Text} from '../../components';
import {useAppSelector} from '../../core';
import {Headline} from './Headline';
import {useAthleteNow} from './useAthleteNow';
import type {Scene} from './useScene';

interface LatestFinisherContainerProps {
  scene: Scene;
}

/** Beside a team's standings, where the window has room. */
export const LatestFinisherContainer: FC<LatestFinisherContainerProps> = ({
  scene,
}) => {
  const athleteId = useAppSelector(({live}) => live?.latestFinisherIds[0]);
  const now = useAthleteNow(scene, athleteId ?? '');
  return (
    <Card>
      {now ? (
        <>
          <Text variant="small" color="quiet" align="center">
            Latest finish
          </Text>
          <Headline scene={scene} now={now} />
        </>
      ) : (
        <EmptyState
          title="No finish yet"
          message="Each new time shows here, large."
        />
      )}
    </Card>
  );
};
