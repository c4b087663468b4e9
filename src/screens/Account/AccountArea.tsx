import type {FC} from 'react';
import {View} from 'react-native';
import {getInitials} from '../../../domain/format';
import {Icon, Row, Text, Touchable} from '../../components';
import {makeStyles, radius, size, space, useLayout} from '../../utils';
import type {SyncSummary} from '../Sync/useSyncSummary';

interface AccountAreaProps {
  name: string;
  sync: SyncSummary;
  onSync: () => void;
  onAccount: () => void;
}

/** In less than this, the name would crowd out the screen's title. */
const NAMED_FROM = 960;

export const AccountArea: FC<AccountAreaProps> = ({
  name,
  sync,
  onSync,
  onAccount,
}) => {
  const styles = useStyles();
  const {width} = useLayout();
  return (
    <Row gap={space.xl}>
      <Touchable style={styles.button} onPress={onSync}>
        <Icon name={sync.icon} size={20} color={sync.tone ?? 'quiet'} />
        <Text variant="small" maxFontSizeMultiplier={1.4}>
          {sync.tone === 'good' ? `Synced ${sync.lastSync}` : sync.label}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`${name}, your account`}
        style={styles.button}
        onPress={onAccount}>
        <View style={styles.avatar}>
          <Text variant="action" color="onAccent" allowFontScaling={false}>
            {getInitials(name)}
          </Text>
        </View>
        {width >= NAMED_FROM && (
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        )}
      </Touchable>
    </Row>
  );
};

const useStyles = makeStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.control,
  },
  avatar: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  name: {maxWidth: 200, marginHorizontal: 2},
}));
