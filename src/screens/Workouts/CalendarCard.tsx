import {type FC, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {formatMonth, shiftDay} from '../../../domain/format/dates';
import {countByDay, monthFigures, spanAround} from '../../../domain/history';
import {
  createCountStat,
  Icon,
  IconButton,
  MedallionCard,
  Row,
  Text,
  Touchable,
} from '../../components';
import {radius, space} from '../../utils';
import {
  CalendarDay,
  type CalendarPage,
  CalendarPageContext,
} from './CalendarDay';
import {useDayFocus} from './useDayFocus';
import type {History} from './useHistory';

interface CalendarCardProps {
  history: History;
}

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONDAY = 1;
/** The library keeps its first theme, so this one has no colours. Without margins, a week whose days are not drawn takes no room. */
const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

const Weekdays: FC = () => (
  <Row aria-hidden gap={0}>
    {WEEKDAYS.map(name => (
      <Text
        key={name}
        variant="small"
        color="quiet"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.weekday}>
        {name}
      </Text>
    ))}
  </Row>
);

export const CalendarCard: FC<CalendarCardProps> = ({history}) => {
  const {matching, today, pageDay, pickedDay, folded, dayPicked} = history;
  const month = formatMonth(pageDay);
  const unit = folded ? 'week' : 'month';
  const counts = useMemo(() => countByDay(matching), [matching]);
  const {workoutCount, lapCount, activeDays, days} = useMemo(
    () => monthFigures(matching, pageDay),
    [matching, pageDay],
  );
  const span = useMemo(
    () => spanAround(pageDay, folded ? 'isoWeek' : 'month'),
    [pageDay, folded],
  );
  const getFocusProps = useDayFocus(history, span);
  const page = useMemo(
    (): CalendarPage => ({
      today,
      pickedDay,
      folded,
      counts,
      span,
      getFocusProps,
      onPick: dayPicked,
    }),
    [today, pickedDay, folded, counts, span, getFocusProps, dayPicked],
  );
  const turn = (by: number): void =>
    history.pageTurned(shiftDay(pageDay, by, unit));

  return (
    <MedallionCard
      medallion={{
        value: String(activeDays),
        label: activeDays === 1 ? 'active\nday' : 'active\ndays',
        progress: activeDays / days,
      }}
      left={createCountStat(workoutCount, 'Workout')}
      right={createCountStat(lapCount, 'Lap')}
      leftCorner={
        <Touchable
          aria-label={`${month}, show ${folded ? 'the whole month' : 'one week'}`}
          aria-expanded={!folded}
          style={styles.month}
          onPress={history.foldToggled}>
          <Text variant="strong" aria-live="polite" maxFontSizeMultiplier={1.1}>
            {month}
          </Text>
          <Icon
            name={folded ? 'menu-down' : 'menu-up'}
            color="link"
            size={20}
          />
        </Touchable>
      }
      rightCorner={
        <Row gap={0}>
          <IconButton
            icon="chevron-left"
            label={`Previous ${unit}`}
            onPress={() => turn(-1)}
          />
          <IconButton
            icon="chevron-right"
            label={`Next ${unit}`}
            onPress={() => turn(1)}
          />
        </Row>
      }>
      <CalendarPageContext value={page}>
        <Calendar
          key={month}
          current={pageDay}
          firstDay={MONDAY}
          theme={THEME}
          customHeader={Weekdays}
          dayComponent={CalendarDay}
          style={styles.calendar}
        />
      </CalendarPageContext>
    </MedallionCard>
  );
};

const styles = StyleSheet.create({
  month: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    borderRadius: radius.row,
  },
  calendar: {
    paddingLeft: 0,
    paddingRight: 0,
    marginHorizontal: -space.xs,
    marginBottom: -space.xs,
  },
  weekday: {flex: 1},
});
