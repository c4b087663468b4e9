import type {FC} from 'react';
import type {Simulator, Switches} from '../../simulator/Simulator';
import {useValue} from './tools';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export const Switch: FC<SwitchProps> = ({label, isOn, onChange}) => (
  <label className="switch">
    {label}
    <input
      type="checkbox"
      role="switch"
      checked={isOn}
      onChange={({target}) => onChange(target.checked)}
    />
  </label>
);

interface SimulatorSwitchProps {
  label: string;
  name: keyof Switches;
  simulator: Simulator;
}

export const SimulatorSwitch: FC<SimulatorSwitchProps> = ({
  label,
  name,
  simulator,
}) => (
  <Switch
    label={label}
    isOn={useValue(simulator.switches)[name]}
    onChange={isOn => simulator.flip({[name]: isOn})}
  />
);
