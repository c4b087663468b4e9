import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {previewImport, readImportSource} from '../../../src/services/import';
import type {ImportChoices} from '../../../src/services/import';
import type {PickedFile} from '../../../src/services/ports';
import type {Edits} from '../../../src/services/storage/types';

export const sample = (name: string) =>
  readFileSync(join(__dirname, '../../../dev/files', name), 'utf8');

export function picked(content: string | Uint8Array, name = 'file.csv') {
  const bytes = new Uint8Array(Buffer.from(content));
  return {name, sizeBytes: bytes.length, read: async () => bytes};
}

export const readImport = async (file: PickedFile) =>
  (await readImportSource(file)).parse();

const stored = <Value>(records: Value[] = []) =>
  records.map(record => ({
    ...record,
    sync: {state: 'local' as const, revision: 0, updatedAt: 0, deleted: false},
  }));

export async function preview(
  content: string | Uint8Array,
  library: Edits | null = {},
  {name, ...choices}: ImportChoices & {name?: string} = {},
) {
  const records = {
    loaded: 'all' as const,
    athlete: stored(library?.athlete),
    team: stored(library?.team),
    exercise: stored(library?.exercise),
    workout: stored(library?.workout),
  };
  return previewImport(
    await readImport(picked(content, name)),
    records,
    choices,
  )!;
}

export const problemsOf = ({problems}: Awaited<ReturnType<typeof preview>>) =>
  problems.map(({line, message}) => `${line}: ${message}`);
