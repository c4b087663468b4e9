import type {Persistor} from 'redux-persist';
import type {Services} from '../services/createServices';
import {createServices} from '../services/createServices';
import type {Platform} from '../services/ports';
import {relaySessions} from '../services/relay';
import {callFinishes} from '../services/voice';
import {observeState} from './observeState';
import type {AppStore} from './store';
import {createAppStore} from './store';

/** The app without its screens. */
export interface Core {
  services: Services;
  store: AppStore;
  persistor: Persistor;
}

const cores = new WeakMap<Platform, Core>();

/**
 * One core a platform, however often React mounts. Android rebuilds the screens while a session
 * records in the background, and a second core would be a second writer to the same storage.
 */
export function coreOf(platform: Platform): Core {
  let core = cores.get(platform);
  if (!core) {
    const services = createServices(platform);
    core = {services, ...createAppStore(services)};
    const timeFormat = observeState(
      core.store,
      ({settings}) => settings.timeFormat,
    );
    relaySessions(services, timeFormat);
    callFinishes(services, {
      isOn: observeState(core.store, ({setup}) => setup.voice),
      timeFormat,
    });
    cores.set(platform, core);
  }
  return core;
}
