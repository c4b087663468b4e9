import {type FC, useMemo, useState} from 'react';
import {getLapNoun} from '../../../domain/format';
import type {Exercise} from '../../../domain/model';
import {
  type Discipline,
  firstDayOf,
  leaderboardOf,
  type Mark,
  type Period,
} from '../../../domain/progress';
import {
  Card,
  CardHeading,
  createCountStat,
  Dropdown,
  IconButton,
  type Option,
  PagedRows,
  PairedFigures,
  Screen,
  Segmented,
  Skeleton,
  SPORT_ICONS,
} from '../../components';
import {StandingRow} from '../../components/table';
import {exerciseDetail} from '../Library/wording';
import {NoTimes, NoTimesInPeriod} from '../Progress/NoTimes';
import type {MarkWords} from '../Progress/useMarkWords';
import {periodOptions} from '../Progress/wording';

interface LeaderboardViewProps {
  exercise: Exercise;
  /** Each course that the exercise was timed over. Null while the workouts load. */
  courses: readonly (Discipline & {option: Option<string>})[] | null;
  words: MarkWords;
  nameOf: (mark: Mark) => string;
  onEdit: () => void;
  onOpen: (mark: Mark) => void;
  onStart: () => void;
}

const PERIODS = periodOptions('week', 'month', 'quarter', 'year', 'all');

export const LeaderboardView: FC<LeaderboardViewProps> = ({
  exercise,
  courses,
  words,
  nameOf,
  onEdit,
  onOpen,
  onStart,
}) => {
  const [chosenKey, setChosenKey] = useState<string>();
  const [period, setPeriod] = useState<Period>('all');
  const course = courses?.find(({key}) => key === chosenKey) ?? courses?.[0];
  const places = useMemo(
    () =>
      course ? leaderboardOf(course, firstDayOf(period, words.today)) : [],
    [course, period, words.today],
  );
  const [leader] = places;
  const lapNoun = getLapNoun(course?.exercise ?? exercise);

  return (
    <Screen title="Leaderboard">
      <Card>
        <CardHeading
          icon={SPORT_ICONS[exercise.sport]}
          title={exercise.name}
          detail={exerciseDetail(exercise, words.format)}>
          <IconButton
            icon="pencil-outline"
            label="Edit exercise"
            onPress={onEdit}
          />
        </CardHeading>
        {!courses && <Skeleton />}
        {courses?.length === 0 && (
          <NoTimes
            message="Time this exercise in a session, and each athlete’s best appears here."
            onStart={onStart}
          />
        )}
        {courses && course && (
          <>
            {courses.some(({option}) => option.detail) && (
              <Dropdown
                bare
                label="Course"
                options={courses.map(({option}) => option)}
                value={course.key}
                onChange={setChosenKey}
              />
            )}
            <Segmented
              label="Period"
              options={PERIODS}
              value={period}
              onChange={setPeriod}
            />
            {leader ? (
              <PairedFigures
                left={createCountStat(places.length, 'Athlete')}
                right={{value: words.time(leader), label: `Best ${lapNoun}`}}
              />
            ) : (
              <NoTimesInPeriod onShowAll={() => setPeriod('all')} />
            )}
          </>
        )}
      </Card>
      {leader && (
        <Card>
          <CardHeading title={`Each athlete’s best ${lapNoun}`} />
          <PagedRows items={places}>
            {place => (
              <StandingRow
                key={place.athleteId}
                rank={place.rank}
                name={nameOf(place)}
                detail={words.dayAndSpeed(place)}
                time={words.time(place)}
                aside={words.format.gap(place.gapMs || null)}
                onPress={() => onOpen(place)}
              />
            )}
          </PagedRows>
        </Card>
      )}
    </Screen>
  );
};
