import {type FC, type PropsWithChildren, useState} from 'react';
import {LIMITS, type RosterEntry} from '../../../domain/model';
import {findByName, matching} from '../../../domain/search';
import {nameField} from '../../../domain/validation';
import {
  IconDisc,
  ListRow,
  RowList,
  SearchField,
  Sheet,
  Text,
} from '../../components';

export interface Candidate {
  athlete: RosterEntry;
  detail: string;
}

export interface NewAthleteOption {
  /** Their names cannot be added again. Those who are not candidates are in the workout. */
  existingAthletes: readonly {name: string}[];
  onAdd: (name: string) => void;
}

interface AthletePickerSheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  /** What a choice will do. */
  message: string;
  candidates: readonly Candidate[];
  onPick: (athlete: RosterEntry) => void;
  /** Offers a name that is not found as a new athlete. */
  newAthlete?: NewAthleteOption;
  onClose: () => void;
}

const LONGEST_WITHOUT_SEARCH = 8;

/** A choice closes the sheet. */
export const AthletePickerSheet: FC<AthletePickerSheetProps> = ({
  message,
  candidates,
  onPick,
  newAthlete,
  children,
  ...sheet
}) => {
  const [query, setQuery] = useState('');
  const typed = query.trim();
  const found = new Set(
    matching(
      candidates.map(({athlete}) => athlete),
      typed,
    ),
  );
  const matches = sheet.visible
    ? candidates.filter(({athlete}) => found.has(athlete))
    : [];
  const [existingAthlete] =
    newAthlete && typed ? findByName(newAthlete.existingAthletes, typed) : [];
  const offersNew =
    newAthlete && !existingAthlete && nameField.isValidSync(typed);

  const getEmptyMessage = (): string => {
    if (existingAthlete) {
      return `${existingAthlete.name} is already in this workout. To add someone else, type a different name.`;
    }
    const reason = typed
      ? 'Nobody has that name.'
      : 'There is nobody to choose.';
    return newAthlete
      ? `${reason} To add someone new, type a name of up to ${LIMITS.nameLength} characters.`
      : `${reason} Add the athlete in the Library first.`;
  };

  return (
    <Sheet {...sheet} onHidden={() => setQuery('')}>
      <Text color="quiet">{message}</Text>
      {children}
      {(newAthlete || candidates.length > LONGEST_WITHOUT_SEARCH) && (
        <SearchField
          label={newAthlete ? 'Search, or type a new name' : 'Search athletes'}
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
        {offersNew && (
          <ListRow
            icon="plus"
            title={`Add ${typed}`}
            detail="As a new athlete in your library"
            onPress={() => {
              sheet.onClose();
              newAthlete.onAdd(nameField.validateSync(typed));
            }}
          />
        )}
        {matches.length === 0 && !offersNew && <Text>{getEmptyMessage()}</Text>}
      </RowList>
    </Sheet>
  );
};
