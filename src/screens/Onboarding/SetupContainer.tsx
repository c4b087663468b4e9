import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {StepsContainer} from './StepsContainer';

export const SetupContainer: FC = () => {
  const {goBack} = useNavigation();
  return (
    <StepsContainer
      finish={{label: 'Done', onPress: goBack}}
      leave={{label: 'Close', onPress: goBack}}
    />
  );
};
