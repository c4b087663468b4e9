import type {FC} from 'react';
import {joinDetails} from '../../../domain/format';
import type {Mark} from '../../../domain/progress';
import {Badge, Figure, fittedSize, ListRow} from '../../components';
import type {MarkWords} from './useMarkWords';

interface MarkRowProps {
  title: string;
  note?: string;
  mark: Mark;
  words: MarkWords;
  badge: string | false;
  /** Its trend is the one that is drawn. */
  current?: boolean;
  onPress: () => void;
}

export const MarkRow: FC<MarkRowProps> = ({
  note,
  mark,
  words,
  badge,
  current,
  ...row
}) => {
  const time = words.time(mark);
  return (
    <ListRow
      {...row}
      aria-current={current}
      tone={current ? 'best' : 'plain'}
      detail={joinDetails(note, words.dayAndSpeed(mark))}>
      {badge && <Badge label={badge} tone="amber" />}
      <Figure size={fittedSize(time, 20, 7)}>{time}</Figure>
    </ListRow>
  );
};
