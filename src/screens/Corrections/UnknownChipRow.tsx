import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {countOf} from '../../../domain/format';
import type {UnknownChip} from '../../../domain/timing';
import {Button, Icon, IconButton, ListRow} from '../../components';

interface UnknownChipRowProps {
  chip: UnknownChip;
  onAssign: () => void;
  onHide: () => void;
}

export const UnknownChipRow: FC<UnknownChipRowProps> = ({
  chip: {chipId, passCount},
  onAssign,
  onHide,
}) => (
  <ListRow
    tone="attention"
    title="Unknown chip"
    detail={`${chipId} · ${countOf(passCount, 'pass', 'passes')}`}
    leading={<Icon name="help-circle-outline" />}
    style={styles.row}>
    <IconButton
      icon="eye-off-outline"
      label={`Hide chip ${chipId}`}
      color="quiet"
      onPress={onHide}
    />
    <Button
      label="Assign"
      aria-label={`Assign chip ${chipId}`}
      style={styles.assign}
      onPress={onAssign}
    />
  </ListRow>
);

const styles = StyleSheet.create({
  row: {gap: 6, paddingHorizontal: 6},
  assign: {paddingHorizontal: 10},
});
