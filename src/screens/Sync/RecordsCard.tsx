import type {FC} from 'react';
import {formatCount} from '../../../domain/format';
import {formatFullDate} from '../../../domain/format/dates';
import {isWorkout, nameOf, type RecordKind} from '../../../domain/model';
import {Card, CardHeading, ListRow, RowList, Text} from '../../components';
import type {Entry} from '../../services/storage';
import type {IconName} from '../../utils';
import {conflictWords} from './conflictWords';

interface RecordsCardProps {
  title: string;
  detail: string;
  entries: readonly Entry[];
  onOpen: (kind: RecordKind, id: string) => void;
}

const KINDS: Record<RecordKind, {label: string; icon: IconName}> = {
  athlete: {label: 'Athlete', icon: 'account-outline'},
  team: {label: 'Team', icon: 'account-group'},
  exercise: {label: 'Exercise', icon: 'flag-checkered'},
  workout: {label: 'Workout', icon: 'timer-outline'},
};

/** A first sign-in can leave whole seasons pending. The rest move up as these clear. */
const MOST_ROWS = 10;

function detailOf({kind, record}: Entry): string {
  if (record.sync.conflict) {
    return conflictWords(kind, record.sync.conflict).title;
  }
  const {label} = KINDS[kind];
  return isWorkout(record) ? `${label} · ${formatFullDate(record)}` : label;
}

export const RecordsCard: FC<RecordsCardProps> = ({
  entries,
  onOpen,
  ...heading
}) => (
  <Card>
    <CardHeading {...heading} />
    {entries.length > 0 && (
      <RowList>
        {entries.slice(0, MOST_ROWS).map(({kind, record}) => (
          <ListRow
            key={record.id}
            icon={KINDS[kind].icon}
            title={nameOf(record)}
            detail={detailOf({kind, record})}
            onPress={() => onOpen(kind, record.id)}
          />
        ))}
      </RowList>
    )}
    {entries.length > MOST_ROWS && (
      <Text variant="caption" color="quiet" align="center">
        and {formatCount(entries.length - MOST_ROWS)} more
      </Text>
    )}
  </Card>
);
