import {useFocusEffect} from '@react-navigation/native';
import {type FC, useCallback, useState} from 'react';
import {useAppSelector, useServices} from '../../core';
import {useFormatter} from '../../hooks/useFormatter';
import {NewAthleteSheetContainer} from '../AthleteEditor/NewAthleteSheetContainer';
import {NewTeamSheetContainer} from '../TeamEditor/NewTeamSheetContainer';
import type {Choices} from './choices';
import {NewSessionView} from './NewSessionView';
import {selectReceiver} from './receiver.slice';
import {useSetup} from './useSetup';

export const NewSessionContainer: FC = () => {
  const {receiver, permissions} = useServices().platform;
  const receiverState = useAppSelector(selectReceiver);
  const form = useSetup();
  const format = useFormatter();
  const [adding, setAdding] = useState<Choices['who'] | null>(null);

  useFocusEffect(
    useCallback(() => {
      void receiver?.autoConnect();
    }, [receiver]),
  );

  return (
    <>
      <NewSessionView
        form={form}
        format={format}
        receiver={receiverState}
        onAdd={() => setAdding(form.choices.who)}
        onConnect={() => receiver?.connect()}
        onFindOthers={() => receiver?.findOthers()}
        onChooseDevice={device => receiver?.choose(device)}
        onOpenSettings={permissions.openSettings}
      />
      <NewAthleteSheetContainer
        visible={adding === 'athlete'}
        onSaved={({id}) => form.choose({who: 'athlete', athleteId: id})}
        onClose={() => setAdding(null)}
      />
      <NewTeamSheetContainer
        visible={adding === 'team'}
        onSaved={({id}) => form.choose({who: 'team', teamId: id})}
        onClose={() => setAdding(null)}
      />
    </>
  );
};
