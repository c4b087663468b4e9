import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Notice} from '../../components';
import type {FormControls} from '../../hooks/useRecordForm';
import type {LibraryKind} from './shelves';

interface SaveActionsProps extends PropsWithChildren {
  kind: LibraryKind;
  form: FormControls;
}

/** For a wrapping row of buttons. Its children stand before Save. */
export const SaveActions: FC<SaveActionsProps> = ({kind, form, children}) => (
  <>
    {form.refusal && (
      <View style={styles.refusal}>
        <Notice error message={form.refusal} />
      </View>
    )}
    {children}
    <Button
      grow
      icon="check"
      label={`Save ${kind}`}
      busy={form.saving}
      onPress={form.save}
    />
  </>
);

const styles = StyleSheet.create({
  refusal: {width: '100%'},
});
