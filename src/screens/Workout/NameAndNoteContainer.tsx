import {type FC, useEffect, useEffectEvent, useState} from 'react';
import {object} from 'yup';
import type {Workout} from '../../../domain/model';
import {nameField, noteField} from '../../../domain/validation';
import {
  DiscardDialog,
  FormDialog,
  FormTextField,
  submitIfIdle,
} from '../../components';
import {useServices} from '../../core';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useRequestForm} from '../../hooks/useRequestForm';

interface NameAndNoteContainerProps {
  /** Running or finished. */
  workout: Workout;
  visible: boolean;
  onClose: () => void;
}

const schema = object({title: nameField, note: noteField.trim()});

export const NameAndNoteContainer: FC<NameAndNoteContainerProps> = ({
  workout: {id, title, note},
  visible,
  onClose,
}) => {
  const {recorder} = useServices();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useRequestForm({
    schema,
    initialValues: {title, note},
    visible,
    failureTitle: 'Name and note not saved',
    async send(values) {
      await recorder.amend(id, () => values, form.initialValues);
      onClose();
    },
  });
  const isSaving = form.isSubmitting && !form.isValidating;
  const {discardDialog} = useDiscardGuard(visible && form.dirty);

  // Only on opening: a sync must not replace what is being typed.
  const fillForm = useEffectEvent(() => {
    if (!isSaving) {
      form.resetForm({values: {title, note}});
    }
  });
  useEffect(() => {
    if (visible) {
      fillForm();
    }
  }, [visible]);

  const requestClose = (): void =>
    form.dirty && !isSaving ? setIsConfirmingDiscard(true) : onClose();

  return (
    <FormDialog
      form={form}
      visible={visible}
      title="Name and note"
      message="Both appear in the workout’s PDF."
      confirmLabel="Save"
      onClose={requestClose}>
      <FormTextField
        name="title"
        label="Workout name"
        enterKeyHint="done"
        readOnly={isSaving}
        onSubmitEditing={() => submitIfIdle(form)}
      />
      <FormTextField
        name="note"
        label="Note"
        multiline
        readOnly={isSaving}
        placeholder="Weather, surface, how it felt"
      />

      <DiscardDialog
        visible={isConfirmingDiscard}
        onKeep={() => setIsConfirmingDiscard(false)}
        onDiscard={() => {
          setIsConfirmingDiscard(false);
          onClose();
        }}
      />
      {discardDialog}
    </FormDialog>
  );
};
