import {useMutation} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useAppSelector, useServices} from '../core';
import type {ImportChoices, ImportPreview} from '../services/import';
import type {Files} from '../services/ports';
import type {RecordsSnapshot} from '../services/storage';

interface ChosenFile {
  name: string;
  refusal?: string;
  preview?: (
    records: RecordsSnapshot,
    choices: ImportChoices,
  ) => ImportPreview | null;
}

export interface Import {
  fileName: string | undefined;
  /** For the user: why the file could not be read, or saved. */
  refusal: string | undefined;
  /** Null without a file that can be read, and until the records have loaded. */
  preview: ImportPreview | null;
  saving: boolean;
  chooseFile: () => void;
  choose: (choice: ImportChoices) => void;
  save: () => void;
}

const UNREADABLE =
  'This file could not be read. Save a copy on this device, and choose that.';

async function pickAndRead(files: Files): Promise<ChosenFile | null> {
  // First, since a browser opens its picker only straight after a tap.
  const picked = await files.pickCsv();
  if (!picked) {
    return null;
  }
  const {name} = picked;
  const {ImportRefusal, previewImport, readImport} =
    await import('../services/import');
  try {
    const file = await readImport(picked);
    return {
      name,
      preview: (records, choices) => previewImport(file, records, choices),
    };
  } catch (error) {
    return {
      name,
      refusal: error instanceof ImportRefusal ? error.message : UNREADABLE,
    };
  }
}

export function useImport(
  onImported: (imported: ImportPreview) => void,
): Import {
  const {platform, store} = useServices();
  const records = useAppSelector(state => state.records);
  const [file, setFile] = useState<ChosenFile>();
  const [choices, setChoices] = useState<ImportChoices>({});
  const preview = useMemo(
    () => file?.preview?.(records, choices) ?? null,
    [file, records, choices],
  );

  const saving = useMutation({
    networkMode: 'always',
    mutationFn: ({edits}: ImportPreview) => store.save(edits ?? {}),
  });
  const picking = useMutation({
    networkMode: 'always',
    mutationFn: () => pickAndRead(platform.files),
    onSuccess(chosen) {
      if (chosen) {
        saving.reset();
        setFile(chosen);
        setChoices({});
      }
    },
  });

  return {
    fileName: file?.name,
    refusal: picking.isError
      ? UNREADABLE
      : (file?.refusal ?? saving.error?.message),
    // The records change before they are written, and would turn every "New" into "Already here".
    preview: (!saving.isError && saving.variables) || preview,
    choose: choice => setChoices({...choices, ...choice}),
    saving: saving.isPending || saving.isSuccess,
    chooseFile: () => picking.mutate(),
    save() {
      if (preview?.edits) {
        saving.mutate(preview, {onSuccess: () => onImported(preview)});
      }
    },
  };
}
