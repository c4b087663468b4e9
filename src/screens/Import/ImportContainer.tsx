import type {FC} from 'react';
import {showToast} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {useImport} from '../../hooks/useImport';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {type LibraryScreenProps, Routes} from '../../navigation/routes';
import {ImportView} from './ImportView';
import {additionsOf} from './wording';

export const ImportContainer: FC<LibraryScreenProps<'Import'>> = ({
  navigation,
}) => {
  const openRecord = useOpenRecord();
  const importing = useImport(imported => {
    showToast(`Imported ${additionsOf(imported)}`);
    if (imported.workout) {
      navigation.goBack();
      openRecord('workout', imported.workout.record.id);
    } else {
      navigation.popTo(Routes.LIBRARY, {shelf: 'athletes'});
    }
  });
  const format = useFormatter(importing.preview?.workout?.record.resolutionMs);
  return <ImportView {...importing} format={format} />;
};
