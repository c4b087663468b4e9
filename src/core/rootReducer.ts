import {combineReducers} from '@reduxjs/toolkit';
import type {Reducer} from '@reduxjs/toolkit';
import type {Settings} from '../../domain/model';
import {type Guide, guideSlice} from '../screens/Onboarding/guide.slice';
import {type Setup, setupSlice} from '../screens/NewSession/setup.slice';
import {settingsSlice} from '../screens/Settings/settings.slice';
import {
  type StorageBanner,
  storageBannerSlice,
} from '../screens/Shell/storageBanner.slice';
import {type ExportOptions, exportSlice} from '../screens/Workout/export.slice';
import {type Browsing, workoutsSlice} from '../screens/Workouts/workouts.slice';
import type {AccountState} from '../services/account';
import type {Services} from '../services/createServices';
import type {StorageHealth} from '../services/disk';
import type {ReceiverState} from '../services/ports';
import {receiverStateOf} from '../services/receiver';
import type {LiveSession} from '../services/recorder';
import type {InboxState} from '../services/sharing';
import type {RecordsSnapshot} from '../services/storage';
import type {SyncStatus} from '../services/sync';
import type {Mirror} from './mirrors';

export interface RootState {
  account: AccountState;
  browsing: Browsing;
  exportOptions: ExportOptions;
  guide: Guide;
  inbox: InboxState;
  live: LiveSession | null;
  online: boolean;
  receiver: ReceiverState;
  records: RecordsSnapshot;
  settings: Settings;
  setup: Setup;
  storageBanner: StorageBanner;
  storageHealth: StorageHealth;
  sync: SyncStatus;
}

/** The slices that outlive a launch. Keep them small: all are rewritten when one changes. */
export const KEPT_SLICES: (keyof RootState)[] = [
  'exportOptions',
  'guide',
  'settings',
  'setup',
];

export const createRootReducer = (
  services: Services,
  mirror: Mirror,
): Reducer<RootState> =>
  combineReducers({
    account: mirror('account', services.account.state),
    browsing: workoutsSlice.reducer,
    exportOptions: exportSlice.reducer,
    guide: guideSlice.reducer,
    inbox: mirror('inbox', services.inbox.state),
    live: mirror('live', services.recorder.live),
    online: mirror('online', services.platform.network.online),
    receiver: mirror('receiver', receiverStateOf(services.platform.receiver)),
    records: mirror('records', services.store.records),
    settings: settingsSlice.reducer,
    setup: setupSlice.reducer,
    storageBanner: storageBannerSlice.reducer,
    storageHealth: mirror('storageHealth', services.disk.health),
    sync: mirror('sync', services.sync.status),
  });
