import {type FC, useState} from 'react';
import {countOf} from '../../../domain/format';
import type {RosterEntry, Workout} from '../../../domain/model';
import type {UnknownChip} from '../../../domain/timing';
import {Link} from '../../components';
import {AthletePickerSheet} from './AthletePickerSheet';
import {RowList} from './RowList';
import {UnknownChipRow} from './UnknownChipRow';
import {useCandidates} from './useCandidates';
import {useCorrections} from './useCorrections';

interface UnknownChipsContainerProps {
  /** Running or finished. */
  workout: Workout;
  chips: readonly UnknownChip[];
}

/** Another club's squad on the same track must not push the times off the screen. */
const SHOWN_AT_FIRST = 3;

/** A row for each unknown chip that is not hidden, to assign it or to hide it. */
export const UnknownChipsContainer: FC<UnknownChipsContainerProps> = ({
  workout,
  chips,
}) => {
  const {make} = useCorrections(workout);
  const [assigning, setAssigning] = useState<string | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const candidates = useCandidates(workout.roster, assigning);
  const open = chips.filter(({hidden}) => !hidden);
  const shown = showsAll ? open : open.slice(0, SHOWN_AT_FIRST);

  const hide = (chipId: string): void =>
    make({kind: 'hideChip', chipId}, `Chip ${chipId} hidden`);
  const assignTo = (athlete: RosterEntry): void => {
    if (assigning) {
      make(
        {kind: 'assignChip', chipId: assigning, athleteId: athlete.athleteId},
        `Chip ${assigning} assigned to ${athlete.name}`,
        athlete,
      );
    }
  };

  return (
    <>
      {open.length > 0 && (
        <RowList>
          {shown.map(chip => (
            <UnknownChipRow
              key={chip.chipId}
              chip={chip}
              onAssign={() => setAssigning(chip.chipId)}
              onHide={() => hide(chip.chipId)}
            />
          ))}
          {shown.length < open.length && (
            <Link
              label={`Show ${countOf(open.length - shown.length, 'more unknown chip')}`}
              onPress={() => setShowsAll(true)}
            />
          )}
        </RowList>
      )}
      <AthletePickerSheet
        visible={assigning !== null}
        title={`Who wears chip ${assigning ?? ''}?`}
        message="They get all its passes in this workout, the earlier ones too."
        candidates={candidates}
        onPick={assignTo}
        onClose={() => setAssigning(null)}
      />
    </>
  );
};
