import type {FormikContextType} from 'formik';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {ShareKind} from '../../../domain/api';
import {EmailField, FormDialog, Toggle} from '../../components';
import {space} from '../../utils';

interface ShareDialogProps {
  visible: boolean;
  kind: ShareKind;
  name: string;
  recipient: FormikContextType<{email: string}>;
  withHeartRate: boolean;
  onHeartRate: (withHeartRate: boolean) => void;
  onClose: () => void;
}

const CONTENTS = {
  workout: 'with its note and the athletes’ names and times',
  exercise: 'with its course and the data that it shows',
};

export const ShareDialog: FC<ShareDialogProps> = ({
  kind,
  name,
  recipient,
  withHeartRate,
  onHeartRate,
  ...dialog
}) => (
  <FormDialog
    {...dialog}
    form={recipient}
    title={`Share ${kind}`}
    message={`Send another Lapbeam user their own copy of “${name}”, ${CONTENTS[kind]}.`}
    confirmLabel="Send">
    <EmailField
      autoFocus
      label="Their e-mail"
      hint="The address that they sign in with"
      autoComplete="off"
    />
    {kind === 'workout' && (
      <Toggle
        label="Include heart rate"
        detail="Health data: ask the athletes first."
        checked={withHeartRate}
        style={styles.toggle}
        onChange={onHeartRate}
      />
    )}
  </FormDialog>
);

const styles = StyleSheet.create({
  toggle: {marginVertical: space.sm},
});
