import {type FC, useEffect, useEffectEvent, useState} from 'react';
import type {Workout} from '../../../domain/model';
import {workoutSchema} from '../../../domain/validation';
import {DiscardDialog, FormDialog, FormTextField} from '../../components';
import {useServices} from '../../core';
import {useRequestForm} from '../../hooks/useRequestForm';
import {useUnloadWarning} from '../../hooks/useUnloadWarning';

interface NameAndNoteContainerProps {
  /** Running or finished. */
  workout: Workout;
  visible: boolean;
  onClose: () => void;
}

const schema = workoutSchema.pick(['title', 'note']);

export const NameAndNoteContainer: FC<NameAndNoteContainerProps> = ({
  workout: {id, title, note},
  visible,
  onClose,
}) => {
  const {recorder} = useServices();
  const [doubting, setDoubting] = useState(false);
  const form = useRequestForm({
    schema,
    initialValues: {title, note},
    async send(values) {
      await recorder.amend(
        id,
        () => ({...values, note: values.note.trim()}),
        form.initialValues,
      );
      onClose();
    },
  });
  useUnloadWarning(visible && form.dirty);

  // Only on opening: a sync must not replace what is being typed.
  const fill = useEffectEvent(() => form.resetForm({values: {title, note}}));
  useEffect(() => {
    if (visible) {
      fill();
    }
  }, [visible]);

  const cancel = (): void => (form.dirty ? setDoubting(true) : onClose());

  return (
    <FormDialog
      form={form}
      visible={visible}
      title="Name and note"
      message="Both appear in the workout’s PDF."
      confirmLabel="Save"
      onClose={cancel}>
      <FormTextField
        name="title"
        label="Workout name"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <FormTextField
        name="note"
        label="Note"
        multiline
        placeholder="Weather, surface, how it felt"
      />

      <DiscardDialog
        visible={doubting}
        onKeep={() => setDoubting(false)}
        onDiscard={() => {
          setDoubting(false);
          onClose();
        }}
      />
    </FormDialog>
  );
};
