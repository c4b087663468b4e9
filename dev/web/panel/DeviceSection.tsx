import type {FC} from 'react';
import {Section} from './Section';
import {SimulatorSwitch, Switch} from './Switch';
import type {Tools} from './tools';
import {useValue} from './tools';

export const DeviceSection: FC<Tools> = ({simulator, online}) => (
  <Section title="This device">
    <SimulatorSwitch
      label="Bluetooth radio"
      name="bluetoothOn"
      simulator={simulator}
    />
    <SimulatorSwitch
      label="Bluetooth permission"
      name="permitted"
      simulator={simulator}
    />
    <Switch label="Network" isOn={useValue(online)} onChange={online.set} />
  </Section>
);
