import type {FC} from 'react';
import {
  Card,
  CardHeading,
  Link,
  Notice,
  Spinner,
  Status,
} from '../../components';
import type {ReceiverState} from '../../services/ports';
import {LINK_WORDS} from './linkWords';

export interface ReceiverCardProps {
  receiver: ReceiverState;
  onFindOthers: () => void;
}

const LOW_BATTERY_PERCENT = 15;

export const ReceiverCard: FC<ReceiverCardProps> = ({
  receiver: {link, device, batteryPercent},
  onFindOthers,
}) => {
  const {status, isBusy} = LINK_WORDS[link];
  const battery =
    batteryPercent === null ? '' : ` · ${batteryPercent}% battery`;
  return (
    <Card>
      <CardHeading
        icon="access-point"
        title={device?.name ?? 'Receiver'}
        detail={
          link === 'connected' ? (
            <Status icon="check-circle" color="good" label={status + battery} />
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
      {(batteryPercent ?? 100) <= LOW_BATTERY_PERCENT && (
        <Notice
          error
          message="The receiver’s battery is low. Charge it soon."
        />
      )}
    </Card>
  );
};
