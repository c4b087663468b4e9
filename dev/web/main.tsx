import {createWebPlatform} from '../../src/platform/web';
import {createNetwork} from '../../src/platform/web/network';
import {awaitTurn} from '../../web/mount';
import type {SimulatorMemory} from '../simulator/Simulator';
import {Simulator} from '../simulator/Simulator';
import {acrossReloads, keptObservable} from './acrossReloads';
import {mountPanel} from './panel/mountPanel';
import {createSimulatedWatch} from './simulatedWatch';
import {withPlug} from './withPlug';

void awaitTurn().then(mount => {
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

  const {services} = mount(platform);

  simulator.run(services.recorder.live);
  mountPanel({services, simulator, online, watch});
});
