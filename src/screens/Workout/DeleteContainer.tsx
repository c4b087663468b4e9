import {type FC, useState} from 'react';
import type {Stored, Workout} from '../../../domain/model';
import {ConfirmDialog, IconButton, showToast} from '../../components';
import {useServices} from '../../core';
import {messageOf} from '../../hooks/useRequestForm';

interface DeleteContainerProps {
  workout: Stored<Workout>;
  onDeleted: () => void;
}

export const DeleteContainer: FC<DeleteContainerProps> = ({
  workout: {id, title, sync},
  onDeleted,
}) => {
  const {store} = useServices();
  const [step, setStep] = useState<'idle' | 'asking' | 'agreed'>('idle');

  const remove = (): void => {
    onDeleted();
    store.remove('workout', id).then(
      () => showToast('Workout deleted'),
      error => showToast(messageOf(error), {error: true}),
    );
  };

  return (
    <>
      <IconButton
        outlined
        icon="trash-can-outline"
        color="danger"
        label="Delete workout"
        onPress={() => setStep('asking')}
      />
      <ConfirmDialog
        destructive
        visible={step === 'asking'}
        title="Delete this workout?"
        message={`“${title}” and all its times will be deleted${sync.state === 'local' ? '' : ' on all your devices'}. This cannot be undone.`}
        confirmLabel="Delete"
        onConfirm={() => setStep('agreed')}
        onClose={() => setStep('idle')}
        onHidden={() => step === 'agreed' && remove()}
      />
    </>
  );
};
