import {configureStore} from '@reduxjs/toolkit';
import type {Store} from '@reduxjs/toolkit';
import {FLUSH, PERSIST, persistReducer, persistStore} from 'redux-persist';
import type {Persistor} from 'redux-persist';
import type {Services} from '../services/createServices';
import {createMirrors} from './mirrors';
import {persistConfig} from './persistence';
import type {RootState} from './rootReducer';
import {createRootReducer} from './rootReducer';

export type AppStore = Store<RootState>;

export function createAppStore(services: Services): {
  store: AppStore;
  persistor: Persistor;
} {
  const {mirror, sliceNames, actionTypes, connect} = createMirrors();
  const store = configureStore({
    reducer: persistReducer(
      persistConfig(services.disk.open('preferences')),
      createRootReducer(services, mirror),
    ),
    // The development checks would walk every mirrored record at every detection.
    middleware: defaults =>
      defaults({
        thunk: false,
        // The checks time themselves by the wall clock, so a busy machine would set off warnings.
        immutableCheck: {ignoredPaths: sliceNames, warnAfter: Infinity},
        serializableCheck: {
          ignoredPaths: sliceNames,
          ignoredActions: [...actionTypes, FLUSH, PERSIST],
          warnAfter: Infinity,
        },
      }),
  });
  connect(store.dispatch);
  return {store, persistor: persistStore(store)};
}
