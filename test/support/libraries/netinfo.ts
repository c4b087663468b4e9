import {perTest} from './perTest';

type Listener = (state: {
  isConnected: boolean | null;
  isInternetReachable: boolean;
}) => void;

export const connection = perTest(() => ({
  isConnected: true as boolean | null,
  probedGoogle: false,
  shouldProbe: (): boolean => true,
  listeners: [] as Listener[],
  set(isConnected: boolean | null) {
    this.isConnected = isConnected;
    this.listeners.forEach(report);
  },
}));

/** As on iOS, where the internet counts as unreachable while the probe is off. */
function report(listener: Listener): void {
  const probes = !!connection.isConnected && connection.shouldProbe();
  connection.probedGoogle ||= probes;
  listener({isConnected: connection.isConnected, isInternetReachable: probes});
}

export default {
  configure({reachabilityShouldRun = () => true}) {
    connection.shouldProbe = reachabilityShouldRun;
    // The library forgets its listeners here.
    connection.listeners = [];
  },
  addEventListener(listener: Listener) {
    connection.listeners.push(listener);
    report(listener);
  },
};
