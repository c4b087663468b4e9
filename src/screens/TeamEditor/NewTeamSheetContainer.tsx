import type {FC} from 'react';
import type {Team} from '../../../domain/model';
import {useTeamForm} from '../../hooks/useTeamForm';
import {FormSheet, type NewRecordSheetProps} from '../Library/FormSheet';
import {TeamFields} from './TeamFields';

export const NewTeamSheetContainer: FC<NewRecordSheetProps<Team>> = ({
  onSaved,
  ...sheet
}) => {
  const form = useTeamForm({}, team => {
    onSaved(team);
    sheet.onClose();
  });
  return (
    <FormSheet {...sheet} kind="team" form={form}>
      <TeamFields form={form} />
    </FormSheet>
  );
};
