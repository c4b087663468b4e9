import {type FC, useState} from 'react';
import {countOf} from '../../../domain/format';
import type {Workout} from '../../../domain/model';
import type {UnknownChip} from '../../../domain/timing';
import {PagedRows, Sheet, Text} from '../../components';
import {AssignChipContainer} from './AssignChipContainer';
import {UnknownChipRow} from './UnknownChipRow';
import {useCorrections} from './useCorrections';

interface UnknownChipsContainerProps {
  /** Running or finished. */
  workout: Workout;
  chips: readonly UnknownChip[];
}

/** Renders one row for any number of chips, so that they never displace the results. */
export const UnknownChipsContainer: FC<UnknownChipsContainerProps> = ({
  workout,
  chips,
}) => {
  const {make, makeAll} = useCorrections(workout);
  const [selectedChipId, setSelectedChipId] = useState<string | null>(null);
  const [isListOpen, setListOpen] = useState(false);
  const visibleChips = chips.filter(chip => !chip.hidden);

  const assignChip = (chipId: string): void => {
    setListOpen(false);
    setSelectedChipId(chipId);
  };
  const hideChip = (chipId: string): void => {
    setListOpen(false);
    make({kind: 'hideChip', chipId}, `Chip ${chipId} hidden`);
  };
  const hideAllChips = (): void =>
    makeAll(
      visibleChips.map(({chipId}) => ({kind: 'hideChip', chipId})),
      `${countOf(visibleChips.length, 'chip')} hidden`,
    );

  const chipRows = (
    <PagedRows items={visibleChips}>
      {chip => (
        <UnknownChipRow
          key={chip.chipId}
          chips={[chip]}
          onAssign={() => assignChip(chip.chipId)}
          onHide={() => hideChip(chip.chipId)}
        />
      )}
    </PagedRows>
  );

  return (
    <>
      {visibleChips.length === 1 && chipRows}
      {visibleChips.length > 1 && (
        <UnknownChipRow
          chips={visibleChips}
          onAssign={() => setListOpen(true)}
          onHide={hideAllChips}
        />
      )}
      <Sheet
        visible={isListOpen}
        title="Unknown chips"
        onClose={() => setListOpen(false)}>
        <Text color="quiet">
          Assign those of your athletes, and hide another club’s.
        </Text>
        {chipRows}
      </Sheet>
      <AssignChipContainer
        workout={workout}
        chipId={selectedChipId}
        onClose={() => setSelectedChipId(null)}
      />
    </>
  );
};
