import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {getLapNoun} from '../../../domain/format';
import type {Mark, Period} from '../../../domain/progress';
import {PairedFigures, Row, Segmented, type Stat, Text} from '../../components';
import {NoTimesInPeriod} from './NoTimes';
import {TrendChartView} from './TrendChartView';
import type {MarkWords} from './useMarkWords';
import {periodOptions} from './wording';

interface TrendViewProps extends PropsWithChildren {
  /** Those of the period, oldest first. */
  marks: readonly Mark[];
  best: Mark;
  period: Period;
  words: MarkWords;
  onPeriod: (period: Period) => void;
  onOpen: (mark: Mark) => void;
}

const PERIODS = periodOptions('quarter', 'year', 'all');

function changeOver(
  [first, ...later]: readonly Mark[],
  words: MarkWords,
): Stat {
  const latest = later.at(-1);
  return first && latest
    ? {
        value: words.format.gap(latest.shownMs - first.shownMs),
        label: `Since ${words.day(first)}`,
      }
    : {value: '', label: 'No trend yet'};
}

/** Its children stand beside the periods. */
export const TrendView: FC<TrendViewProps> = ({
  marks,
  best,
  period,
  words,
  onPeriod,
  onOpen,
  children,
}) => (
  <>
    <Row wrap>
      <View style={styles.picker}>{children}</View>
      <View style={styles.periods}>
        <Segmented
          label="Period"
          options={PERIODS}
          value={period}
          onChange={onPeriod}
        />
      </View>
    </Row>
    <PairedFigures
      left={changeOver(marks, words)}
      right={{value: words.time(best), label: 'Personal best'}}
    />
    {marks.length > 0 ? (
      <>
        <Row wrap style={styles.heading}>
          <Text variant="strong" level={3}>
            Best {getLapNoun(best.workout.exercise)} per workout
          </Text>
          <Text variant="caption" color="quiet">
            Lower is faster
          </Text>
        </Row>
        <TrendChartView {...{marks, words, onOpen}} />
      </>
    ) : (
      <NoTimesInPeriod onShowAll={() => onPeriod('all')} />
    )}
  </>
);

const styles = StyleSheet.create({
  picker: {flexGrow: 8, maxWidth: '100%'},
  periods: {flexGrow: 1},
  heading: {justifyContent: 'space-between'},
});
