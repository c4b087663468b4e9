import {coreOf} from '../../src/core';
import {createWebPlatform} from '../../src/platform/web';
import {createNetwork} from '../../src/platform/web/network';
import {mount} from '../../web/mount';
import type {SimulatorMemory} from '../simulator/Simulator';
import {Simulator} from '../simulator/Simulator';
import {acrossReloads, keptObservable} from './acrossReloads';
import {mountPanel} from './panel/mountPanel';
import {createSimulatedWatch} from './simulatedWatch';
import {withPlug} from './withPlug';

const simulator: Simulator = new Simulator(
  acrossReloads<SimulatorMemory>('simulator', () => simulator.memory),
);
const online = keptObservable('online', true);
const watch = createSimulatedWatch();

const platform = createWebPlatform({
  ...simulator.ports,
  network: withPlug(createNetwork(), online),
  watch,
});
const {services} = coreOf(platform);

simulator.run(services.recorder.live);
mount(platform);
mountPanel({services, simulator, online, watch});
