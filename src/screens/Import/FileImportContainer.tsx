import type {FC} from 'react';
import {showToast} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {useImport} from '../../hooks/useImport';
import {type LibraryScreenProps, Routes} from '../../navigation/routes';
import {FileImportView} from './FileImportView';
import {additionsOf} from './wording';

export const FileImportContainer: FC<LibraryScreenProps<'Import'>> = ({
  navigation,
}) => {
  const importing = useImport(imported => {
    showToast(`Imported ${additionsOf(imported)}`);
    if (imported.workout) {
      navigation.replace(Routes.WORKOUT, {id: imported.workout.record.id});
    } else {
      navigation.popTo(Routes.LIBRARY, {shelf: 'athletes'});
    }
  });
  const format = useFormatter(importing.preview?.workout?.record.resolutionMs);
  return <FileImportView {...importing} format={format} />;
};
