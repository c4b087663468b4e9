import {type FC, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import type {Athlete} from '../../../domain/model';
import {
  firstDayOf,
  hasNewBest,
  type Mark,
  type Period,
  type Trend,
} from '../../../domain/progress';
import {
  Button,
  Card,
  CardHeading,
  Dropdown,
  EmptyState,
  IconButton,
  IconDisc,
  type Option,
  PagedRows,
  Screen,
  Skeleton,
} from '../../components';
import {space, useLayout} from '../../utils';
import {chipLabel, dotted} from '../Library/wording';
import {MarkRow} from './MarkRow';
import {TrendView} from './TrendView';
import type {MarkWords} from './useMarkWords';

interface ProgressViewProps {
  athlete: Athlete;
  teamNames: string[];
  /** Null while the workouts load. */
  trends: readonly (Trend & {option: Option<string>})[] | null;
  words: MarkWords;
  onEdit: () => void;
  onOpen: (mark: Mark) => void;
  onStart: () => void;
}

const TWO_COLUMNS_FROM = 1000;

export const ProgressView: FC<ProgressViewProps> = ({
  athlete,
  teamNames,
  trends,
  words,
  onEdit,
  onOpen,
  onStart,
}) => {
  const sideBySide =
    useLayout().width >= TWO_COLUMNS_FROM && Boolean(trends?.length);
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
    <Screen title="Progress" fullWidth={sideBySide} scrollRef={page}>
      <View style={[styles.cards, sideBySide && styles.columns]}>
        <Card style={sideBySide && styles.main}>
          <CardHeading
            title={athlete.name}
            detail={dotted(chipLabel(athlete), ...teamNames)}
            leading={<IconDisc name={athlete.name} />}>
            <IconButton
              icon="pencil-outline"
              label="Edit athlete"
              onPress={onEdit}
            />
          </CardHeading>
          {!trends && <Skeleton />}
          {trends?.length === 0 && (
            <EmptyState
              title="No times yet"
              message="Time this athlete in a session, and their personal bests and trend appear here.">
              <Button icon="play" label="Start a session" onPress={onStart} />
            </EmptyState>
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
        {trends && trend && (
          <View style={[styles.cards, sideBySide && styles.side]}>
            <Card>
              <CardHeading title="Personal bests" />
              <PagedRows items={trends} first={12}>
                {each => (
                  <MarkRow
                    key={each.key}
                    title={each.option.label}
                    note={each.option.detail}
                    mark={each.best}
                    words={words}
                    badge={hasNewBest(each, words.today) && 'New'}
                    current={each === trend}
                    onPress={() => {
                      setChosenKey(each.key);
                      page.current?.scrollTo({y: 0});
                    }}
                  />
                )}
              </PagedRows>
            </Card>
            {marks.length > 0 && (
              <Card>
                <CardHeading title="Workout by workout" />
                <PagedRows
                  key={trend.key}
                  items={[...marks].reverse()}
                  first={5}>
                  {mark => (
                    <MarkRow
                      key={mark.workout.id}
                      title={mark.workout.title}
                      mark={mark}
                      words={words}
                      badge={mark === trend.best && 'Best'}
                      onPress={() => onOpen(mark)}
                    />
                  )}
                </PagedRows>
              </Card>
            )}
          </View>
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  cards: {gap: space.xl},
  columns: {flexDirection: 'row', alignItems: 'flex-start'},
  main: {flex: 3},
  side: {flex: 2},
});
