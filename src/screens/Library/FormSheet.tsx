import {
  type FC,
  type PropsWithChildren,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, DiscardDialog, Notice, Sheet} from '../../components';
import type {FormControls} from '../../hooks/useRecordForm';

export interface NewRecordSheetProps<Saved> {
  visible: boolean;
  /** Also follows `onSaved`. */
  onClose: () => void;
  onSaved: (saved: Saved) => void;
}

interface FormSheetProps extends PropsWithChildren {
  visible: boolean;
  kind: 'athlete' | 'team';
  form: FormControls;
  onClose: () => void;
}

/** A new record's form in a sheet. It opens fresh, and asks before dropping what was typed. */
export const FormSheet: FC<FormSheetProps> = ({
  visible,
  kind,
  form,
  onClose,
  children,
}) => {
  const [asking, setAsking] = useState(false);
  const reset = useEffectEvent(form.reset);
  useEffect(() => reset(), [visible]);

  return (
    <>
      <Sheet
        visible={visible && !asking}
        title={`New ${kind}`}
        onClose={form.dirty ? () => setAsking(true) : onClose}
        actions={
          <>
            {form.refusal && (
              <View style={styles.refusal}>
                <Notice error message={form.refusal} />
              </View>
            )}
            <Button
              grow
              icon="check"
              label={`Save ${kind}`}
              busy={form.saving}
              onPress={form.save}
            />
          </>
        }>
        {children}
      </Sheet>
      <DiscardDialog
        visible={asking}
        onKeep={() => setAsking(false)}
        onDiscard={() => {
          setAsking(false);
          onClose();
        }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  refusal: {width: '100%'},
});
