// The phone app with the simulated receiver: `npm run android:simulated` or `ios:simulated`.
import {registerApp} from '../../registerApp';
import {coreOf} from '../../src/core';
import {createNativePlatform} from '../../src/platform/native';
import {Simulator} from '../simulator/Simulator';

registerApp(serverUrl => {
  const simulator = new Simulator();
  const platform = createNativePlatform(serverUrl, simulator.ports);
  simulator.run(coreOf(platform).services.recorder.live);
  return platform;
});
