import type {FC} from 'react';
import type {Conflict, RecordKind} from '../../../domain/model';
import {Button, Card, CardHeading, Row, SyncMark, Text} from '../../components';
import {conflictWords} from './conflictWords';

interface ConflictNoticeProps {
  kind: RecordKind;
  conflict: Conflict;
  /** Absent where there is no copy. */
  onOpenCopy?: () => void;
  onSeen: () => void;
}

export const ConflictNotice: FC<ConflictNoticeProps> = ({
  kind,
  conflict,
  onOpenCopy,
  onSeen,
}) => {
  const {title, why, advice} = conflictWords(kind, conflict);
  return (
    <Card>
      <CardHeading title={title}>
        <SyncMark state="conflict" />
      </CardHeading>
      <Text color="quiet">{`${why} ${advice}`}</Text>
      <Row wrap>
        {onOpenCopy && (
          <Button
            grow
            variant="outline"
            label="Open the copy"
            onPress={onOpenCopy}
          />
        )}
        <Button
          grow
          label={conflict.reason === 'refused' ? 'Try again' : 'Mark as seen'}
          onPress={onSeen}
        />
      </Row>
    </Card>
  );
};
