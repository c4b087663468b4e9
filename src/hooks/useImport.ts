import {useMutation} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useAppSelector, useServices} from '../core';
import type {
  CodePageOption,
  ImportChoices,
  ImportPreview,
} from '../services/import';
import type {Files} from '../services/ports';
import type {RecordsSnapshot} from '../services/storage';

interface ParsedFile {
  refusal?: string;
  preview?: (
    records: RecordsSnapshot,
    choices: ImportChoices,
  ) => ImportPreview | null;
}

interface ChosenFile {
  name: string;
  /** Empty unless the file's encoding is ambiguous. */
  codePageOptions: CodePageOption[];
  parse: (codePage?: string) => ParsedFile;
}

export interface Import {
  fileName: string | undefined;
  /** For the user: why the file could not be read, or saved. */
  refusal: string | undefined;
  /** Null without a file that can be read, and until the records have loaded. */
  preview: ImportPreview | null;
  /** If there are any, `preview` is null until `codePage` is one of them. */
  codePageOptions: readonly CodePageOption[];
  codePage: string | undefined;
  setCodePage: (codePage: string | undefined) => void;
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
  const importer = await import('../services/import');
  const toRefusal = (error: unknown): ParsedFile => ({
    refusal:
      error instanceof importer.ImportRefusal ? error.message : UNREADABLE,
  });

  try {
    const source = await importer.readImportSource(picked);
    return {
      name,
      codePageOptions: source.isUnicode ? [] : importer.CODE_PAGE_OPTIONS,
      parse(codePage) {
        try {
          const file = source.parse(codePage);
          return {
            preview: (records, choices) =>
              importer.previewImport(file, records, choices),
          };
        } catch (error) {
          return toRefusal(error);
        }
      },
    };
  } catch (error) {
    return {name, codePageOptions: [], parse: () => toRefusal(error)};
  }
}

export function useImport(
  onImported: (imported: ImportPreview) => void,
): Import {
  const {platform, store} = useServices();
  const records = useAppSelector(state => state.records);
  const [file, setFile] = useState<ChosenFile>();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [codePage, setCodePage] = useState<string>();
  const codePageOptions = file?.codePageOptions ?? [];
  const needsCodePage = codePageOptions.length > 0 && !codePage;
  const parsed = useMemo(
    () => (needsCodePage ? undefined : file?.parse(codePage)),
    [file, codePage, needsCodePage],
  );
  const preview = useMemo(
    () => parsed?.preview?.(records, choices) ?? null,
    [parsed, records, choices],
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
        setCodePage(undefined);
      }
    },
  });

  return {
    fileName: file?.name,
    refusal: picking.isError
      ? UNREADABLE
      : (parsed?.refusal ?? saving.error?.message),
    // The records change before they are written, and would turn every "New" into "Already here".
    preview: (!saving.isError && saving.variables) || preview,
    codePageOptions,
    codePage,
    setCodePage,
    choose: choice => setChoices({...choices, ...choice}),
    saving: saving.isPending || saving.isSuccess,
    chooseFile() {
      // The native picker rejects a second call while the first is pending.
      if (!picking.isPending) {
        picking.mutate();
      }
    },
    save() {
      if (preview?.edits) {
        saving.mutate(preview, {onSuccess: () => onImported(preview)});
      }
    },
  };
}
