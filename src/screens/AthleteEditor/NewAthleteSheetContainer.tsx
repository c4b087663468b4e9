import type {FC} from 'react';
import type {Athlete} from '../../../domain/model';
import {useAthleteForm} from '../../hooks/useAthleteForm';
import {useUnloadWarning} from '../../hooks/useUnloadWarning';
import {FormSheet, type NewRecordSheetProps} from '../Library/FormSheet';
import {AthleteFields} from './AthleteFields';

interface NewAthleteSheetProps extends NewRecordSheetProps<Athlete> {
  /** What the chip field opens with. */
  chipId?: string | null;
}

export const NewAthleteSheetContainer: FC<NewAthleteSheetProps> = ({
  chipId,
  onSaved,
  ...sheet
}) => {
  const form = useAthleteForm({chipId}, athlete => {
    onSaved(athlete);
    sheet.onClose();
  });
  useUnloadWarning(sheet.visible && form.dirty);
  return (
    <FormSheet {...sheet} kind="athlete" form={form}>
      <AthleteFields form={form} />
    </FormSheet>
  );
};
