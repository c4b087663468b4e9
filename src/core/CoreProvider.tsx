import type {ReactElement, ReactNode} from 'react';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import type {Platform} from '../services/ports';
import {ServicesContext} from './hooks';
import {coreOf} from './core';

interface CoreProviderProps {
  platform: Platform;
  children: ReactNode;
}

/** Provides the services and the Redux store, and shows its children once settings are read. */
export const CoreProvider = ({
  platform,
  children,
}: CoreProviderProps): ReactElement => {
  const {services, store, persistor} = coreOf(platform);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>{children}</PersistGate>
      </Provider>
    </ServicesContext>
  );
};
