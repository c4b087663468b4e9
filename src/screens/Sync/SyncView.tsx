import type {FC} from 'react';
import {countOf, formatCount} from '../../../domain/format';
import type {RecordKind} from '../../../domain/model';
import {Button, Card, EmptyState, PairedFigures} from '../../components';
import type {Entry} from '../../services/storage';
import type {Reach} from '../Account/account.slice';
import {changesAre} from '../Account/words';
import {ProgressBar} from './ProgressBar';
import {RecordsCard} from './RecordsCard';
import type {SyncSummary} from './useSyncSummary';

interface SyncViewProps {
  summary: SyncSummary;
  reach: Reach;
  conflicts: readonly Entry[];
  /** Without the deleted records. */
  pending: readonly Entry[];
  onSync: () => void;
  onSignIn: () => void;
  onOpen: (kind: RecordKind, id: string) => void;
}

export const SyncView: FC<SyncViewProps> = ({
  summary: {icon, label, message, lastSync, pendingCount, fractionDone},
  reach,
  conflicts,
  pending,
  onSync,
  onSignIn,
  onOpen,
}) => {
  const deletions = pendingCount - pending.length;
  const ofWhich =
    deletions > 0 ? `, with ${countOf(deletions, 'deletion')}` : '';
  return (
    <>
      <Card>
        <EmptyState icon={icon} title={label} message={message}>
          {fractionDone !== null && (
            <ProgressBar label="Sync" fraction={fractionDone} />
          )}
        </EmptyState>
        <PairedFigures
          left={{value: formatCount(pendingCount), label: 'Pending'}}
          right={{value: lastSync, label: 'Last sync'}}
        />
        {reach === 'expired' ? (
          <Button label="Sign in again" onPress={onSignIn} />
        ) : (
          <Button
            icon="sync"
            label="Sync now"
            disabled={reach === 'offline'}
            onPress={onSync}
          />
        )}
      </Card>
      {conflicts.length > 0 && (
        <RecordsCard
          title="To check"
          detail="Open each to see what happened, and what to do."
          entries={conflicts}
          onOpen={onOpen}
        />
      )}
      {pendingCount > 0 && (
        <RecordsCard
          title="Waiting to sync"
          detail={`${changesAre(pendingCount)} on this device only${ofWhich}.`}
          entries={pending}
          onOpen={onOpen}
        />
      )}
    </>
  );
};
