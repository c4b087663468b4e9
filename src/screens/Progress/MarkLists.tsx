import type {FC} from 'react';
import {hasNewBest, type Mark, type Trend} from '../../../domain/progress';
import {Card, CardHeading, type Option, PagedRows} from '../../components';
import {MarkRow} from './MarkRow';
import type {MarkWords} from './useMarkWords';

export interface NamedTrend extends Trend {
  option: Option<string>;
}

interface MarkListsProps {
  trends: readonly NamedTrend[];
  /** The one that is drawn. */
  trend: Trend;
  /** Its marks in the period, oldest first. */
  marks: readonly Mark[];
  words: MarkWords;
  onChoose: (trend: Trend) => void;
  onOpen: (mark: Mark) => void;
}

export const MarkLists: FC<MarkListsProps> = ({
  trends,
  trend,
  marks,
  words,
  onChoose,
  onOpen,
}) => (
  <>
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
            onPress={() => onChoose(each)}
          />
        )}
      </PagedRows>
    </Card>
    {marks.length > 0 && (
      <Card>
        <CardHeading title="Workout by workout" />
        <PagedRows key={trend.key} items={[...marks].reverse()} first={5}>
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
  </>
);
