// The phone app with the simulated receiver: `npm run start:simulated`.
import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {name} from '../../app.json';
import {coreOf} from '../../src/core';
import {createNativePlatform} from '../../src/platform/native';
import {Simulator} from '../simulator/Simulator';

function createSimulatedPlatform(serverUrl) {
  const simulator = new Simulator();
  const simulated = createNativePlatform(serverUrl, simulator.ports);
  simulator.run(coreOf(simulated).services.recorder.live);
  return simulated;
}

let platform;

AppRegistry.registerComponent(name, () => ({serverUrl}) => {
  platform ??= createSimulatedPlatform(serverUrl);
  return <App platform={platform} />;
});
