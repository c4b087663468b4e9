import type {FC} from 'react';
import {View} from 'react-native';
import type {Team} from '../../../domain/model';
import {useTeamForm} from '../../hooks/useTeamForm';
import {useUnloadWarning} from '../../hooks/useUnloadWarning';
import {useLayout} from '../../utils';
import {FormSheet, type NewRecordSheetProps} from '../Library/FormSheet';
import {TeamFields} from './TeamFields';

/** Enough to fill the sheet, which would otherwise sink and rise as typing filters the list. */
const SHARE_OF_HEIGHT = 0.8;

export const NewTeamSheetContainer: FC<NewRecordSheetProps<Team>> = ({
  onSaved,
  ...sheet
}) => {
  const form = useTeamForm({}, team => {
    onSaved(team);
    sheet.onClose();
  });
  useUnloadWarning(sheet.visible && form.dirty);
  const minHeight = useLayout().height * SHARE_OF_HEIGHT;
  return (
    <FormSheet {...sheet} kind="team" form={form}>
      <View style={{minHeight}}>
        <TeamFields form={form} />
      </View>
    </FormSheet>
  );
};
