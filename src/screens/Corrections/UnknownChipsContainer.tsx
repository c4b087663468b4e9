import {type FC, useState} from 'react';
import {countOf} from '../../../domain/format';
import type {Workout} from '../../../domain/model';
import type {UnknownChip} from '../../../domain/timing';
import {Link} from '../../components';
import {AssignChipContainer} from './AssignChipContainer';
import {RowList} from './RowList';
import {UnknownChipRow} from './UnknownChipRow';
import {useCorrections} from './useCorrections';

interface UnknownChipsContainerProps {
  /** Running or finished. */
  workout: Workout;
  chips: readonly UnknownChip[];
}

/** Another club's squad on the same track must not push the times off the screen. */
const SHOWN_AT_FIRST = 3;

/** A row for each unknown chip, to assign it or to hide it. */
export const UnknownChipsContainer: FC<UnknownChipsContainerProps> = ({
  workout,
  chips,
}) => {
  const {make, takeBack} = useCorrections(workout);
  const [assigning, setAssigning] = useState<string | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const hidden = chips.filter(chip => chip.hidden);
  const open = chips.filter(chip => !chip.hidden);
  const shown = showsAll ? open : open.slice(0, SHOWN_AT_FIRST);

  const hide = (chipId: string): void =>
    make({kind: 'hideChip', chipId}, `Chip ${chipId} hidden`);
  const showHidden = (): void =>
    takeBack(
      hidden.map(({chipId}) => ({kind: 'hideChip', chipId})),
      `${countOf(hidden.length, 'chip')} shown again`,
    );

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
      {hidden.length > 0 && (
        <Link
          icon="eye-outline"
          label={`Show ${countOf(hidden.length, 'hidden chip')}`}
          onPress={showHidden}
        />
      )}
      <AssignChipContainer
        workout={workout}
        chipId={assigning}
        onClose={() => setAssigning(null)}
      />
    </>
  );
};
