import {type FC, useState} from 'react';
import {LIMITS, type RosterEntry} from '../../../domain/model';
import {IconDisc, ListRow, SearchField, Sheet, Text} from '../../components';
import {RowList} from './RowList';

export interface Candidate {
  athlete: RosterEntry;
  detail: string;
}

interface AthletePickerSheetProps {
  visible: boolean;
  title: string;
  /** What a choice will do. */
  message: string;
  candidates: readonly Candidate[];
  onPick: (athlete: RosterEntry) => void;
  onClose: () => void;
}

const LONGEST_WITHOUT_SEARCH = 8;

/** A choice closes the sheet. */
export const AthletePickerSheet: FC<AthletePickerSheetProps> = ({
  message,
  candidates,
  onPick,
  ...sheet
}) => {
  const [query, setQuery] = useState('');
  const sought = query.trim().toLowerCase();
  const matches = sheet.visible
    ? candidates.filter(({athlete}) =>
        athlete.name.toLowerCase().includes(sought),
      )
    : [];
  return (
    <Sheet {...sheet} onHidden={() => setQuery('')}>
      <Text color="quiet">{message}</Text>
      {candidates.length > LONGEST_WITHOUT_SEARCH && (
        <SearchField
          label="Search athletes"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <RowList>
        {matches.slice(0, LIMITS.rosterSize).map(({athlete, detail}) => (
          <ListRow
            key={athlete.athleteId}
            title={athlete.name}
            detail={detail}
            leading={<IconDisc name={athlete.name} size={36} />}
            onPress={() => {
              sheet.onClose();
              onPick(athlete);
            }}
          />
        ))}
        {matches.length > LIMITS.rosterSize && (
          <Text color="quiet">Search by name to find the others.</Text>
        )}
        {matches.length === 0 && (
          <Text>
            {sought ? 'Nobody has that name.' : 'There is nobody to choose.'}{' '}
            Add the athlete in the Library first.
          </Text>
        )}
      </RowList>
    </Sheet>
  );
};
