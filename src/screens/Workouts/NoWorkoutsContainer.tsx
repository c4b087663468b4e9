import type {FC} from 'react';
import {Button, Card, EmptyState} from '../../components';
import {useOpenTab} from '../../hooks/useOpenTab';
import {Routes} from '../../navigation/routes';

export const NoWorkoutsContainer: FC = () => {
  const openTab = useOpenTab();
  return (
    <Card>
      <EmptyState
        title="No workouts yet"
        message="Start a session and your times are saved here automatically.">
        <Button
          icon="play"
          label="Start a session"
          onPress={() => openTab({screen: Routes.SESSION_TAB})}
        />
      </EmptyState>
    </Card>
  );
};
