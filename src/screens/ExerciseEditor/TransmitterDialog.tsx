import {FormikProvider, useFormik} from 'formik';
import type {FC} from 'react';
import {object} from 'yup';
import {transmitterField} from '../../../domain/validation';
import {Button, Dialog, FormTextField, IconButton} from '../../components';

interface TransmitterDialogProps {
  /** Null while the dialog is closed. */
  number: number | null;
  /** The numbers that are on the course. */
  taken: readonly number[];
  onRenumber: (from: number, to: number) => void;
  /** Absent for a course's only transmitter. */
  onRemove?: (number: number) => void;
  onClose: () => void;
}

const schema = object({typed: transmitterField});

export const TransmitterDialog: FC<TransmitterDialogProps> = ({
  number,
  taken,
  onRenumber,
  onRemove,
  onClose,
}) => {
  function closeAnd(change: (edited: number) => void): void {
    onClose();
    if (number !== null) {
      change(number);
    }
  }

  const formik = useFormik({
    initialValues: {typed: String(number ?? '')},
    enableReinitialize: true,
    validationSchema: schema,
    onSubmit: async values =>
      closeAnd(edited => onRenumber(edited, schema.cast(values).typed)),
  });
  const other = taken.find(
    each => each !== number && String(each) === formik.values.typed.trim(),
  );

  return (
    <Dialog
      visible={number !== null}
      title={`Transmitter ${number}`}
      onClose={onClose}
      actions={
        <>
          {onRemove && (
            <IconButton
              outlined
              icon="trash-can-outline"
              color="danger"
              label="Remove from the course"
              onPress={() => closeAnd(onRemove)}
            />
          )}
          <Button grow variant="outline" label="Cancel" onPress={onClose} />
          <Button grow label="Done" onPress={formik.submitForm} />
        </>
      }>
      <FormikProvider value={formik}>
        <FormTextField
          name="typed"
          label="Number"
          inputMode="numeric"
          selectTextOnFocus
          hint={
            other === undefined
              ? 'As it is marked on the transmitter.'
              : `It changes places with transmitter ${other}.`
          }
          onSubmitEditing={formik.submitForm}
        />
      </FormikProvider>
    </Dialog>
  );
};
