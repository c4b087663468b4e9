import {type ReactNode, useState} from 'react';
import type {Settings} from '../../../domain/model';
import {ChoiceSheet, SettingsTile, Text} from '../../components';
import {type PreferenceName, PREFERENCES} from './preferences';

export interface PreferenceProps {
  settings: Settings;
  onChange: (change: Partial<Settings>) => void;
}

export const PreferenceTile = <Name extends PreferenceName>({
  name,
  settings,
  onChange,
}: PreferenceProps & {name: Name}): ReactNode => {
  const [open, setOpen] = useState(false);
  const {title, icon, description, options} = PREFERENCES[name];
  const value = settings[name];
  const chosen = options.find(option => option.value === value);

  return (
    <>
      <SettingsTile
        icon={icon}
        title={title}
        value={chosen?.label ?? String(value)}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        visible={open}
        title={title}
        options={options}
        value={value}
        onChange={choice => onChange({[name]: choice})}
        onClose={() => setOpen(false)}>
        <Text color="quiet">{description}</Text>
      </ChoiceSheet>
    </>
  );
};
