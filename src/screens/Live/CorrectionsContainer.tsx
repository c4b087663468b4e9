import type {FC} from 'react';
import type {Correction} from '../../../domain/model';
import {useServices} from '../../core';
import {CorrectionList} from '../Corrections/CorrectionList';
import {useCorrections} from '../Corrections/useCorrections';
import type {Scene} from './useScene';

interface CorrectionsContainerProps {
  scene: Scene;
  onDone: () => void;
}

/** Lists the running session's corrections, for an undo after the toast has timed out. */
export const CorrectionsContainer: FC<CorrectionsContainerProps> = ({
  scene: {workout, format},
  onDone,
}) => {
  const {recorder} = useServices();
  const {takeBack} = useCorrections(workout);
  const undoCorrection = (correction: Correction): void => {
    onDone();
    takeBack([correction], 'Correction undone');
  };
  return (
    <CorrectionList
      corrections={recorder.describeCorrections(format)}
      onUndo={undoCorrection}
    />
  );
};
