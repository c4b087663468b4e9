import {type FC, useMemo, useRef, useState} from 'react';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {joinDetails} from '../../../domain/format';
import type {Athlete} from '../../../domain/model';
import {firstDayOf, type Mark, type Period} from '../../../domain/progress';
import {
  Card,
  CardHeading,
  Dropdown,
  IconButton,
  IconDisc,
  Screen,
  Skeleton,
} from '../../components';
import {chipLabel} from '../Library/wording';
import {MarkLists, type NamedTrend} from './MarkLists';
import {NoTimes} from './NoTimes';
import {TrendView} from './TrendView';
import type {MarkWords} from './useMarkWords';

interface ProgressViewProps {
  athlete: Athlete;
  teamNames: string[];
  /** Null while the workouts load. */
  trends: readonly NamedTrend[] | null;
  words: MarkWords;
  onEdit: () => void;
  onOpen: (mark: Mark) => void;
  onStart: () => void;
}

export const ProgressView: FC<ProgressViewProps> = ({
  athlete,
  teamNames,
  trends,
  words,
  onEdit,
  onOpen,
  onStart,
}) => {
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const [chosenKey, setChosenKey] = useState<string>();
  const [chosenPeriod, setPeriod] = useState<Period>();

  const trend = trends?.find(({key}) => key === chosenKey) ?? trends?.[0];
  const {period, marks} = useMemo(() => {
    const over = (each: Period): {period: Period; marks: Mark[]} => {
      const firstDay = firstDayOf(each, words.today);
      return {
        period: each,
        marks:
          trend?.marks.filter(({workout}) => workout.localDate >= firstDay) ??
          [],
      };
    };
    const wanted = over(chosenPeriod ?? 'quarter');
    return chosenPeriod || wanted.marks.length > 1 ? wanted : over('all');
  }, [trend, chosenPeriod, words.today]);

  return (
    <Screen
      title="Progress"
      scrollRef={page}
      aside={
        trends &&
        trend && (
          <MarkLists
            {...{trends, trend, marks, words, onOpen}}
            onChoose={({key}) => {
              setChosenKey(key);
              page.current?.scrollTo({y: 0});
            }}
          />
        )
      }>
      <Card>
        <CardHeading
          title={athlete.name}
          detail={joinDetails(chipLabel(athlete), ...teamNames)}
          leading={<IconDisc name={athlete.name} />}>
          <IconButton
            icon="pencil-outline"
            label="Edit athlete"
            onPress={onEdit}
          />
        </CardHeading>
        {!trends && <Skeleton />}
        {trends?.length === 0 && (
          <NoTimes
            message="Time this athlete in a session, and their personal bests and trend appear here."
            onStart={onStart}
          />
        )}
        {trends && trend && (
          <TrendView
            {...{marks, period, words, onOpen}}
            best={trend.best}
            onPeriod={setPeriod}>
            <Dropdown
              bare
              label="Exercise"
              options={trends.map(({option}) => option)}
              value={trend.key}
              onChange={setChosenKey}
            />
          </TrendView>
        )}
      </Card>
    </Screen>
  );
};
