import {
  type FC,
  type PropsWithChildren,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import {DiscardDialog, Sheet} from '../../components';
import type {FormControls} from '../../hooks/useRecordForm';
import {SaveActions} from './SaveActions';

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
        actions={<SaveActions kind={kind} form={form} />}>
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
