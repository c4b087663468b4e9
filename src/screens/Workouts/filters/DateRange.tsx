import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {type DaySpan, type Filters, spanOf} from '../../../../domain/history';
import {DateField, FieldRow, type Option, Segmented} from '../../../components';
import {space} from '../../../utils';
import {RECENT_DAYS} from '../activeFilters';
import type {History} from '../useHistory';

interface DateRangeProps {
  history: History;
}

type Range = 'all' | 'custom' | number;

const RANGES: Option<Range>[] = [
  {value: 'all', label: 'All'},
  ...RECENT_DAYS.map(days => ({value: days, label: `${days} days`})),
  {value: 'custom', label: 'Custom'},
];

const rangeOf = (dates: Filters['dates']): Range =>
  typeof dates === 'number' ? dates : dates ? 'custom' : 'all';

export const DateRange: FC<DateRangeProps> = ({
  history: {
    filters: {dates},
    today,
    filtersChanged,
  },
}) => {
  const span = spanOf(dates, today);
  const {from, to} = span;
  const move = (ends: Partial<DaySpan>): void =>
    filtersChanged({dates: {...span, ...ends}});
  return (
    <View style={styles.range}>
      <Segmented
        labelled
        label="Date range"
        options={RANGES}
        value={rangeOf(dates)}
        onChange={range =>
          range === 'custom'
            ? move({})
            : filtersChanged({dates: range === 'all' ? null : range})
        }
      />
      {dates !== null && (
        <FieldRow>
          <DateField
            label="From"
            value={from}
            style={styles.end}
            onChange={day => move({from: day})}
          />
          <DateField
            label="To"
            value={to}
            error={from && to && to < from ? 'Pick a later day' : undefined}
            style={styles.end}
            onChange={day => move({to: day})}
          />
        </FieldRow>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  range: {gap: space.md},
  end: {flex: 1},
});
