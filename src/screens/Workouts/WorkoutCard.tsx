import {type FC, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {createFormatter, whoTrained} from '../../../domain/format';
import {formatWhen} from '../../../domain/format/dates';
import {topThree} from '../../../domain/history';
import {
  isRunning,
  type Stored,
  type Units,
  type Workout,
} from '../../../domain/model';
import {
  Card,
  CardHeading,
  Notice,
  SPORT_ICONS,
  SyncMark,
} from '../../components';
import {StandingRow} from '../../components/table/StandingRow';
import {space} from '../../utils';
import {TimeTiles} from './TimeTiles';

interface TimesProps {
  workout: Stored<Workout>;
  units: Units;
}

interface WorkoutCardProps extends TimesProps {
  today: string;
  /** It is open beside the list. */
  current: boolean;
  onPress: (workout: Workout) => void;
}

const Times: FC<TimesProps> = ({workout, units}) => {
  const format = createFormatter(units, workout.resolutionMs);
  const [first] = workout.summary;
  if (isRunning(workout)) {
    return (
      <Notice
        icon="timer-outline"
        message="Recording now. Open it to follow the times live."
      />
    );
  }
  if (!first) {
    return <Notice message="No times count in this workout." />;
  }
  if (workout.roster.length === 1) {
    return <TimeTiles {...first} format={format} />;
  }
  return (
    <View style={styles.places}>
      {topThree(workout).map(({rank, name, bestMs}, place) => (
        <StandingRow
          key={place}
          rank={rank}
          name={name}
          time={format.time(bestMs)}
        />
      ))}
    </View>
  );
};

export const WorkoutCard = memo<WorkoutCardProps>(
  ({workout, units, today, current, onPress}) => (
    <Card current={current} onPress={() => onPress(workout)}>
      <CardHeading
        icon={SPORT_ICONS[workout.exercise.sport]}
        title={workout.title}
        detail={`${whoTrained(workout)} · ${formatWhen(workout, today)}`}>
        <SyncMark state={workout.sync.state} />
      </CardHeading>
      <Times workout={workout} units={units} />
    </Card>
  ),
);

const styles = StyleSheet.create({
  places: {gap: space.xs},
});
