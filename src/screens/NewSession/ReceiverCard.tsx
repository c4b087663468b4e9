import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  CardHeading,
  Link,
  Row,
  Spinner,
  Status,
  Text,
} from '../../components';
import type {ReceiverState} from '../../services/ports';
import {LINK_WORDS} from './linkWords';

export interface ReceiverCardProps {
  receiver: ReceiverState;
  onFindOthers: () => void;
}

export const ReceiverCard: FC<ReceiverCardProps> = ({
  receiver: {link, device, batteryPercent},
  onFindOthers,
}) => {
  const {status, isBusy} = LINK_WORDS[link];
  return (
    <Card>
      <CardHeading
        icon="access-point"
        title={device?.name ?? 'Receiver'}
        detail={
          link === 'connected' ? (
            <Row wrap gap={6} style={styles.status}>
              <Status icon="check-circle" color="good" label={status} />
              {batteryPercent !== null && (
                <Text variant="caption" color="quiet">
                  {batteryPercent}% battery
                </Text>
              )}
            </Row>
          ) : (
            LINK_WORDS[isBusy ? link : 'idle'].status
          )
        }>
        {isBusy && <Spinner />}
        {link === 'choosing' && (
          <Link label="Search again" onPress={onFindOthers} />
        )}
        {device && !isBusy && (
          <Link
            label="Change"
            aria-label="Change receiver"
            onPress={onFindOthers}
          />
        )}
      </CardHeading>
    </Card>
  );
};

const styles = StyleSheet.create({
  status: {rowGap: 0},
});
