import {type FC, useState} from 'react';
import type {Detection, Workout} from '../../../domain/model';
import {Button, showToast} from '../../components';
import {useAppDispatch, useAppSelector, useServices} from '../../core';
import {selectSettings} from '../Settings/settings.slice';
import {exportOptionsChanged, selectExportOptions} from './export.slice';
import {ExportSheet, type FileKind} from './ExportSheet';

interface ExportContainerProps {
  workout: Workout;
  detections: readonly Detection[];
}

const KINDS: readonly FileKind[] = ['PDF', 'CSV'];

export const ExportContainer: FC<ExportContainerProps> = ({
  workout,
  detections,
}) => {
  const {files} = useServices().platform;
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectSettings);
  const options = useAppSelector(selectExportOptions);
  const [asking, setAsking] = useState<FileKind | null>(null);
  const [making, setMaking] = useState<FileKind | null>(null);
  const hasIntermediates = workout.exercise.segments.length > 1;

  async function send(kind: FileKind): Promise<void> {
    const {exportCsv, exportPdf, ExportRefusal} =
      await import('../../services/export');
    try {
      await (kind === 'CSV' ? exportCsv : exportPdf)(files, {
        workout,
        detections,
        units,
        ...options,
      });
    } catch (error) {
      if (!(error instanceof ExportRefusal)) {
        throw error;
      }
      showToast(error.message, {error: true});
    }
  }

  const make = (kind: FileKind): void => {
    setMaking(kind);
    send(kind)
      .catch(() =>
        showToast(`The ${kind} could not be made. Try again.`, {error: true}),
      )
      .finally(() => setMaking(null));
  };

  return (
    <>
      {KINDS.map(kind => (
        <Button
          key={kind}
          grow
          variant="outline"
          icon="tray-arrow-down"
          label={kind}
          aria-label={`Export ${kind}`}
          busy={making === kind}
          disabled={making !== null}
          onPress={() =>
            kind === 'CSV' || hasIntermediates ? setAsking(kind) : make(kind)
          }
        />
      ))}
      <ExportSheet
        kind={asking}
        options={options}
        hasIntermediates={hasIntermediates}
        onChange={changes => dispatch(exportOptionsChanged(changes))}
        onExport={() => {
          setMaking(asking);
          setAsking(null);
        }}
        onClose={() => setAsking(null)}
        onHidden={() => making && make(making)}
      />
    </>
  );
};
