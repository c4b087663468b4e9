import type {FC} from 'react';
import type {RosterEntry} from '../../../domain/model';
import {
  Button,
  CheckRow,
  RowList,
  Segmented,
  Sheet,
  Text,
} from '../../components';
import {PREFERENCES} from '../Settings/preferences';

interface TilesSheetProps {
  visible: boolean;
  roster: readonly RosterEntry[];
  count: number;
  pinnedIds: readonly string[];
  onCount: (count: number) => void;
  onPin: (athleteId: string, isPinned: boolean) => void;
  onClose: () => void;
}

export const TilesSheet: FC<TilesSheetProps> = ({
  roster,
  count,
  pinnedIds,
  onCount,
  onPin,
  ...sheet
}) => (
  <Sheet
    {...sheet}
    title="Choose tiles"
    actions={<Button grow label="Done" onPress={sheet.onClose} />}>
    <Segmented
      label="Number of tiles"
      options={PREFERENCES.fullScreenTiles.options}
      value={count}
      onChange={onCount}
    />
    <Text color="quiet">
      Tiles follow the latest finishers. Tick an athlete to pin them to one.
    </Text>
    <RowList>
      {roster.map(({athleteId, name}) => (
        <CheckRow
          key={athleteId}
          title={name}
          checked={pinnedIds.includes(athleteId)}
          onChange={checked => onPin(athleteId, checked)}
        />
      ))}
    </RowList>
  </Sheet>
);
