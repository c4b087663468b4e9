import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {countOf, type Formatter} from '../../../domain/format';
import {isAthlete, type RecordTypes, type Stored} from '../../../domain/model';
import {
  Icon,
  IconDisc,
  Inset,
  ListRow,
  Row,
  SPORT_ICONS,
  SyncMark,
} from '../../components';
import {type IconName, space} from '../../utils';
import type {LibraryKind} from './shelves';
import {chipLabel, exerciseDetail} from './wording';

export type ShelfRecord = Stored<RecordTypes[LibraryKind]>;

export interface ShelfRowProps {
  record: ShelfRecord;
  format: Formatter;
  onOpen: (id: string) => void;
  /** An athlete's progress, or an exercise's leaderboard. */
  onOpenResults: (id: string) => void;
}

interface Look {
  icon?: IconName;
  detail: string;
  results?: {name: string; icon: IconName};
}

function lookOf(record: RecordTypes[LibraryKind], format: Formatter): Look {
  if (isAthlete(record)) {
    return {
      detail: chipLabel(record),
      results: {name: 'Progress', icon: 'chart-line'},
    };
  }
  return 'athleteIds' in record
    ? {
        icon: 'account-group',
        detail: countOf(record.athleteIds.length, 'athlete'),
      }
    : {
        icon: SPORT_ICONS[record.sport],
        detail: exerciseDetail(record, format),
        results: {name: 'Leaderboard', icon: 'trophy-outline'},
      };
}

export const ShelfRow: FC<ShelfRowProps> = ({
  record,
  format,
  onOpen,
  onOpenResults,
}) => {
  const {id, name, sync} = record;
  const {icon, detail, results} = lookOf(record, format);
  return (
    <Row gap={2} style={styles.row}>
      <ListRow
        title={name}
        detail={detail}
        leading={<IconDisc icon={icon} name={name} size={40} />}
        chevron={!results}
        style={[styles.record, results && styles.joined]}
        onPress={() => onOpen(id)}>
        {sync.state !== 'synced' && <SyncMark state={sync.state} />}
      </ListRow>
      {results && (
        <Inset
          aria-label={`${results.name} of ${name}`}
          style={styles.results}
          onPress={() => onOpenResults(id)}>
          <Icon name={results.icon} color="link" />
        </Inset>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'stretch', paddingBottom: space.xs},
  record: {flex: 1},
  joined: {borderTopRightRadius: 0, borderBottomRightRadius: 0},
  results: {
    width: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
  },
});
