import {createContext, type FC, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {countOf} from '../../../domain/format';
import {spellDay} from '../../../domain/format/dates';
import {isDayInSpan} from '../../../domain/history';
import {Row, Text, Touchable} from '../../components';
import {type ColorName, radius, useTheme} from '../../utils';

export interface CalendarPage {
  today: string;
  pickedDay: string | null;
  /** The month, or the week while it is folded. */
  span: {from: string; to: string};
  folded: boolean;
  counts: ReadonlyMap<string, number>;
  getFocusProps: (day: string) => object;
  onPick: (day: string | null) => void;
}

/** The library hands a day only its own props, so the page reaches the days this way. */
export const CalendarPageContext = createContext<CalendarPage | null>(null);

const MOST_DOTS = 3;

const LOOKS = {
  picked: {ground: 'text', ink: 'card', dot: 'card'},
  today: {ground: 'accent', ink: 'onAccent', dot: 'onAccent'},
  outside: {ground: 'card', ink: 'quiet', dot: 'quiet'},
  active: {ground: 'tint', ink: 'text', dot: 'link'},
  idle: {ground: 'inset', ink: 'text', dot: 'link'},
} satisfies Record<string, Record<string, ColorName>>;

interface CalendarDayProps {
  date?: DateData;
}

export const CalendarDay: FC<CalendarDayProps> = ({date}) => {
  const {colors} = useTheme();
  const page = useContext(CalendarPageContext);
  if (!date || !page) {
    return null;
  }
  const day = date.dateString;
  const outside = !isDayInSpan(day, page.span);
  if (outside && page.folded) {
    return null;
  }
  const count = page.counts.get(day) ?? 0;
  const picked = day === page.pickedDay;
  const isToday = day === page.today;
  const {ground, ink, dot} =
    LOOKS[
      (picked && 'picked') ||
        (isToday && 'today') ||
        (outside && 'outside') ||
        (count > 0 ? 'active' : 'idle')
    ];

  return (
    <Touchable
      role="checkbox"
      aria-checked={picked}
      aria-label={`${isToday ? 'Today, ' : ''}${spellDay(day)}, ${countOf(count, 'workout')}`}
      {...page.getFocusProps(day)}
      style={styles.target}
      onPress={() => page.onPick(picked ? null : day)}>
      <View style={[styles.cell, {backgroundColor: colors[ground]}]}>
        <Text
          variant={count > 0 || isToday ? 'strong' : 'value'}
          color={ink}
          maxFontSizeMultiplier={1.6}>
          {date.day}
        </Text>
        <Row gap={2} style={styles.dots}>
          {Array.from({length: Math.min(count, MOST_DOTS)}, (_, index) => (
            <View
              key={index}
              style={[styles.dot, {backgroundColor: colors[dot]}]}
            />
          ))}
        </Row>
      </View>
    </Touchable>
  );
};

const DOT = 5;

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
  },
  cell: {
    width: 36,
    minHeight: 40,
    paddingTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
  },
  dots: {height: DOT + 2},
  dot: {width: DOT, height: DOT, borderRadius: radius.round},
});
