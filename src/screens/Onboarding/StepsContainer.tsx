import {useIsFocused} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {useBluetoothAccess} from '../../hooks/useBluetoothAccess';
import {useKeys} from '../../hooks/useKeys';
import {SLIDES} from './slides';
import {type Exits, StepsView} from './StepsView';

/** The set-up steps, as the first launch and Settings both show them. */
export const StepsContainer: FC<Exits> = exits => {
  const [index, setIndex] = useState(0);
  const bluetooth = useBluetoothAccess();

  const turnTo = (at: number): (() => void) | undefined =>
    at in SLIDES ? () => setIndex(at) : undefined;
  const back = turnTo(index - 1);
  useKeys(useIsFocused() ? {back, left: back, right: turnTo(index + 1)} : {});

  return (
    <StepsView
      {...exits}
      {...{index, bluetooth}}
      onTurn={setIndex}
      onBack={back}
    />
  );
};
