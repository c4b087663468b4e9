import {countOf, formatCount} from '../../../domain/format';
import type {SyncFailure, SyncProgress, SyncStatus} from '../../services/sync';
import type {IconName} from '../../utils';
import type {Reach} from '../Account/account.slice';
import {changesAre} from '../Account/words';

export interface SyncFacts extends SyncStatus {
  reach: Reach;
  sessionRuns: boolean;
  pendingCount: number;
  conflictCount: number;
}

export interface SyncWords {
  icon: IconName;
  tone?: 'good' | 'danger';
  /** Short enough for a tile. */
  label: string;
  /** What happened, and what to do. */
  message: string;
}

/** Must also be true while writes fail, when the latest changes exist only in memory. */
const SAFE = 'Your saved data is safe on this device';

const OUT_OF_REACH: Record<Exclude<Reach, 'open'>, SyncWords> = {
  guest: {
    icon: 'cloud-off-outline',
    label: 'Sync is off',
    message: `${SAFE}. Sign in to have it on your other devices and on the web.`,
  },
  expired: {
    icon: 'cloud-alert-outline',
    tone: 'danger',
    label: 'Not syncing',
    message: `Your sign-in has ended. ${SAFE}, and syncs when you sign in again.`,
  },
  offline: {
    icon: 'cloud-off-outline',
    label: 'Offline',
    message: `There is no network. ${SAFE}, and syncs by itself when you are back online.`,
  },
};

const CAUSES: Partial<Record<SyncFailure['code'], string>> = {
  offline: 'The network dropped during the last sync.',
  unreachable: 'Lapbeam’s server cannot be reached from this network.',
  timeout: 'Lapbeam’s server took too long to answer.',
  unavailable: 'Lapbeam’s server cannot get at your account just now.',
  internal: 'Something went wrong on our side.',
};

function whyItFailed({code, message}: SyncFailure): string {
  const cause = CAUSES[code];
  return cause ? `${cause} ${SAFE}, and Lapbeam will try again.` : message;
}

function whatIsUnderWay({phase, done, total}: SyncProgress): string {
  const count = `${formatCount(done)} of ${formatCount(total)}`;
  const share = `${Math.floor((100 * done) / total)}%`;
  return {
    push: `Sending your changes: ${count}.`,
    pull: `Fetching changes: ${count}.`,
    upload: `Sending a long workout: ${share}.`,
    download: `Fetching a long workout: ${share}.`,
  }[phase];
}

/** Where sync stands. The routine look every few seconds changes no word. */
export function syncWords(facts: SyncFacts): SyncWords {
  const {reach, progress, failure, pendingCount, conflictCount} = facts;
  const isBehind = pendingCount > 0 || facts.lastSyncAt === null;

  if (reach !== 'open') {
    return OUT_OF_REACH[reach];
  }
  if (failure && !progress?.done) {
    return {
      icon: 'cloud-alert-outline',
      tone: 'danger',
      label: facts.running ? 'Retrying…' : 'Cannot sync',
      message: whyItFailed(failure),
    };
  }
  if (facts.sessionRuns && !facts.running) {
    return {
      icon: 'timer-outline',
      label: 'Sync paused',
      message: `Timing comes first while a session runs. ${SAFE}, and syncs after Stop.`,
    };
  }
  if (progress || isBehind) {
    return {
      icon: 'sync',
      label: 'Syncing…',
      message: progress
        ? whatIsUnderWay(progress)
        : 'Comparing this device with your account.',
    };
  }
  if (conflictCount > 0) {
    return {
      icon: 'cloud-alert-outline',
      tone: 'danger',
      label: countOf(conflictCount, 'conflict'),
      message: `Nothing is lost, but ${changesAre(conflictCount)} waiting for you to check.`,
    };
  }
  return {
    icon: 'cloud-check-outline',
    tone: 'good',
    label: 'Up to date',
    message:
      'Everything on this device is in your account. Lapbeam syncs by itself while it is open.',
  };
}
