import type {FC} from 'react';
import {View} from 'react-native';
import {countOf, type Formatter} from '../../../domain/format';
import {formatFullDate} from '../../../domain/format/dates';
import type {Exercise, Workout} from '../../../domain/model';
import {lapDistanceM, speedMps} from '../../../domain/timing';
import {
  Badge,
  Card,
  CardHeading,
  CourseDrawing,
  Dropdown,
  PagedRows,
  SPORT_ICONS,
  SPORT_OPTIONS,
} from '../../components';
import {StandingRow} from '../../components/table';
import type {ImportChoices, Planned} from '../../services/import';

interface ImportedWorkoutCardProps {
  planned: Planned<Workout>;
  /** Those of the library that have the workout's course. */
  exercises: readonly Exercise[];
  format: Formatter;
  onChoose: (choice: ImportChoices) => void;
}

const ON_ITS_OWN = {value: 'none', label: 'None: keep it separate'};

export const ImportedWorkoutCard: FC<ImportedWorkoutCardProps> = ({
  planned: {status, record: workout},
  exercises,
  format,
  onChoose,
}) => {
  const {sport, segments} = workout.exercise;
  const names = new Map(
    workout.roster.map(({athleteId, name}) => [athleteId, name]),
  );
  return (
    <Card>
      <CardHeading
        icon={SPORT_ICONS[sport]}
        title={workout.title}
        detail={formatFullDate(workout)}>
        {status === 'new' && <Badge label="New" />}
      </CardHeading>
      <CourseDrawing
        segments={segments}
        formatDistance={format.distanceWithUnit}
      />
      <PagedRows items={workout.summary} first={10}>
        {({athleteId, lapCount, bestMs}) => (
          <StandingRow
            key={athleteId}
            name={names.get(athleteId) ?? ''}
            detail={`Best of ${countOf(lapCount, 'run')}`}
            time={format.time(bestMs)}
            aside={format.speedWithUnit(
              speedMps(lapDistanceM(segments), bestMs),
            )}
          />
        )}
      </PagedRows>
      {status === 'new' && (
        <View>
          {exercises.length > 0 && (
            <Dropdown
              label="Exercise"
              hint="Its times then count towards that exercise’s bests."
              options={[
                ON_ITS_OWN,
                ...exercises.map(each => ({
                  value: each.id,
                  label: each.name,
                  icon: SPORT_ICONS[each.sport],
                })),
              ]}
              value={workout.exerciseId ?? ON_ITS_OWN.value}
              onChange={value =>
                onChoose({
                  exerciseId: value === ON_ITS_OWN.value ? null : value,
                })
              }
            />
          )}
          <Dropdown
            label="Sport"
            options={SPORT_OPTIONS}
            value={sport}
            disabled={workout.exerciseId !== null}
            onChange={value => onChoose({sport: value})}
          />
        </View>
      )}
    </Card>
  );
};
