import {type FC, useState} from 'react';
import type {Athlete} from '../../../domain/model';
import {
  Button,
  CheckRow,
  IconDisc,
  ListRow,
  RowList,
  Sheet,
  Text,
} from '../../components';
import {chipLabel} from '../Library/wording';

interface AttendanceProps {
  invited: readonly Athlete[];
  present: readonly Athlete[];
  onChange: (athleteId: string, isPresent: boolean) => void;
}

/** A row that counts who has turned up, and opens the list to untick the absent. */
export const Attendance: FC<AttendanceProps> = ({
  invited,
  present,
  onChange,
}) => {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const count = `${present.length} of ${invited.length}`;
  return (
    <>
      <ListRow title="Who is here" onPress={() => setOpen(true)}>
        <Text variant="small" color={present.length > 0 ? 'quiet' : 'danger'}>
          {count}
        </Text>
      </ListRow>
      <Sheet
        visible={isOpen}
        title="Who is here"
        actions={<Button grow label={`Done: ${count}`} onPress={close} />}
        onClose={close}>
        <Text color="quiet">
          Untick anyone who is away. If they turn up late, add them during the
          session.
        </Text>
        <RowList>
          {invited.map(athlete => (
            <CheckRow
              key={athlete.id}
              title={athlete.name}
              detail={chipLabel(athlete)}
              leading={<IconDisc name={athlete.name} size={40} />}
              checked={present.includes(athlete)}
              onChange={checked => onChange(athlete.id, checked)}
            />
          ))}
        </RowList>
      </Sheet>
    </>
  );
};
