import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {countOf} from '../../../domain/format';
import type {UnknownChip} from '../../../domain/timing';
import {Button, Icon, IconButton, ListRow, Row} from '../../components';
import {useIsLargeText} from '../../utils';

interface UnknownChipRowProps {
  /** One chip is shown by its id, several by their count. */
  chips: readonly UnknownChip[];
  onAssign: () => void;
  onHide: () => void;
}

export const UnknownChipRow: FC<UnknownChipRowProps> = ({
  chips,
  onAssign,
  onHide,
}) => {
  const isLargeText = useIsLargeText();
  const chipId = chips.length === 1 ? chips[0]?.chipId : undefined;
  const subject = chipId
    ? `chip ${chipId}`
    : countOf(chips.length, 'unknown chip');
  const passCount = chips.reduce((sum, chip) => sum + chip.passCount, 0);
  const passLabel = countOf(passCount, 'pass', 'passes');
  return (
    <ListRow
      tone="attention"
      title={chipId ? 'Unknown chip' : subject}
      detail={chipId ? `${chipId} · ${passLabel}` : passLabel}
      leading={!isLargeText && <Icon name="help-circle-outline" />}
      style={[styles.row, isLargeText && styles.stacked]}>
      <Row gap={6} style={isLargeText && styles.fullWidth}>
        <IconButton
          icon="eye-off-outline"
          label={`Hide ${subject}`}
          color="quiet"
          onPress={onHide}
        />
        <Button
          grow={isLargeText}
          label="Assign"
          aria-label={`Assign ${subject}`}
          style={styles.assign}
          onPress={onAssign}
        />
      </Row>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  row: {gap: 6, paddingHorizontal: 6},
  stacked: {flexWrap: 'wrap'},
  fullWidth: {width: '100%'},
  assign: {paddingHorizontal: 10},
});
