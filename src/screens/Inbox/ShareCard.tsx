import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {InboxShare} from '../../../domain/api';
import {
  countOf,
  type Formatter,
  MODE_LABELS,
  SPORT_LABELS,
} from '../../../domain/format';
import {formatDay, formatWhen, wallClockOf} from '../../../domain/format/dates';
import {
  Badge,
  Button,
  Card,
  CardHeading,
  ConfirmDialog,
  CourseDrawing,
  Icon,
  Row,
  SPORT_ICONS,
  Text,
} from '../../components';
import type {AsyncAction} from '../../hooks/useAsyncAction';
import {SummaryTimes} from '../Workouts/SummaryTimes';

interface ShareCardProps {
  share: InboxShare;
  today: string;
  format: Formatter;
  disabled: boolean;
  accept: AsyncAction;
  dismiss: AsyncAction;
}

function detailOf(share: InboxShare, today: string): string {
  if (share.kind === 'exercise') {
    return `${SPORT_LABELS[share.sport]} · ${MODE_LABELS[share.mode]}`;
  }
  const {teamName, athleteCount, leaders, localDate} = share;
  const soloist = athleteCount === 1 ? leaders[0]?.name : undefined;
  const who = teamName ?? soloist ?? countOf(athleteCount, 'athlete');
  return `${who} · ${formatDay(localDate, today)}`;
}

export const ShareCard: FC<ShareCardProps> = ({
  share,
  today,
  format,
  disabled,
  accept,
  dismiss,
}) => {
  const {kind, name, sport, from, createdAt} = share;
  const [confirming, setConfirming] = useState(false);
  return (
    <Card>
      <CardHeading
        icon={SPORT_ICONS[sport]}
        title={name}
        detail={detailOf(share, today)}>
        <Badge label={kind === 'exercise' ? 'Exercise' : 'Workout'} />
      </CardHeading>
      {kind === 'exercise' ? (
        <CourseDrawing
          segments={share.segments}
          formatDistance={format.distanceWithUnit}
        />
      ) : (
        <SummaryTimes
          workout={{...share, summary: share.leaders, roster: share.leaders}}
          athleteCount={share.athleteCount}
          format={format}
        />
      )}
      <Row>
        <Icon name="account-arrow-right-outline" size={18} color="quiet" />
        <View style={styles.sender}>
          <Row>
            <Text variant="caption" color="quiet" style={styles.sender}>
              From <Text variant="label">{from.displayName}</Text>
            </Text>
            <Text variant="caption" color="quiet">
              {formatWhen(wallClockOf(createdAt), today)}
            </Text>
          </Row>
          {/* Anyone can choose any name, but an address has been proved. */}
          <Text variant="caption" color="quiet">
            {from.email}
          </Text>
        </View>
      </Row>
      <Row>
        <Button
          variant="outline"
          label="Dismiss"
          aria-label={`Dismiss ${name}`}
          busy={dismiss.busy}
          disabled={disabled || accept.busy}
          style={styles.answer}
          onPress={() => setConfirming(true)}
        />
        <Button
          icon="check"
          label="Accept"
          aria-label={`Accept ${name}`}
          busy={accept.busy}
          disabled={disabled || dismiss.busy}
          style={styles.answer}
          onPress={accept.run}
        />
      </Row>
      <ConfirmDialog
        destructive
        visible={confirming}
        title={`Dismiss “${name}”?`}
        message={`To get it back, you would have to ask ${from.displayName} to share it again.`}
        confirmLabel="Dismiss"
        onConfirm={() => {
          setConfirming(false);
          dismiss.run();
        }}
        onClose={() => setConfirming(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  sender: {flex: 1},
  answer: {flexBasis: '50%', flexShrink: 1},
});
