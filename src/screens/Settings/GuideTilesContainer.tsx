import {type NavigationProp, useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {SettingsTile} from '../../components';
import {useAppDispatch} from '../../core';
import {
  Routes,
  type SettingsStackParams,
  type TabParams,
} from '../../navigation/routes';
import {tutorialStarted} from '../Onboarding/guide.slice';

export const GuideTilesContainer: FC = () => {
  const navigation =
    useNavigation<NavigationProp<SettingsStackParams & TabParams>>();
  const dispatch = useAppDispatch();
  return (
    <>
      <SettingsTile
        icon="access-point"
        title="Set-up"
        value="4 steps"
        onPress={() => navigation.navigate(Routes.SETUP)}
      />
      <SettingsTile
        icon="school-outline"
        title="Tutorial"
        value="Quick tour"
        onPress={() => {
          dispatch(tutorialStarted());
          navigation.navigate(Routes.SESSION_TAB);
        }}
      />
      <SettingsTile
        icon="lifebuoy"
        title="Support"
        value="FAQ, contact"
        onPress={() => navigation.navigate(Routes.SUPPORT)}
      />
    </>
  );
};
