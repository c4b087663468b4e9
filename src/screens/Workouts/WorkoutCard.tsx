import {type FC, memo} from 'react';
import {createFormatter, whoTrained} from '../../../domain/format';
import {formatWhen} from '../../../domain/format/dates';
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
import {SummaryTimes} from './SummaryTimes';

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

const Times: FC<TimesProps> = ({workout, units}) =>
  isRunning(workout) ? (
    <Notice
      icon="timer-outline"
      message="Recording now. Open it to follow the times live."
    />
  ) : (
    <SummaryTimes
      workout={workout}
      athleteCount={workout.roster.length}
      format={createFormatter(units, workout.resolutionMs)}
    />
  );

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
