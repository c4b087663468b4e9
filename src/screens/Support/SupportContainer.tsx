import {type NavigationProp, useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {version} from '../../../package.json';
import {Routes, type SettingsStackParams} from '../../navigation/routes';
import {SupportView} from './SupportView';

export const SupportContainer: FC = () => {
  const navigation = useNavigation<NavigationProp<SettingsStackParams>>();
  return (
    <SupportView
      version={version}
      onContact={() => navigation.navigate(Routes.CONTACT)}
    />
  );
};
