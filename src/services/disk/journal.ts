import {inSlices} from '../../../domain/inSlices';
import type {KeyValueStorage} from '../ports';

/** SQLite takes 999 parameters in a statement. */
export const KEYS_PER_CALL = 500;
/** Android cannot read a value of more than about 2 MB. */
const PAGE_LENGTH = 250_000;

/** A key with its new text, or with null to remove it. */
export type Change = readonly [key: string, text: string | null];

/** Holds the number of pages while a large write is under way. */
export const JOURNAL_KEY = 'journal';

export const journalPageKeys = (pageCount: number): string[] =>
  Array.from({length: pageCount}, (_, index) => `${JOURNAL_KEY}/${index}`);

/**
 * Makes every change or none. Only one `setMany` is atomic, so a removal is first written as the
 * empty text, which reads as nothing, and more changes than fit one call are first written to a
 * journal, from which the next launch finishes them.
 */
export async function writeAtomically(
  storage: KeyValueStorage,
  changes: readonly Change[],
): Promise<void> {
  const journalKeys =
    changes.length > KEYS_PER_CALL ? await writeJournal(storage, changes) : [];
  // Finishing an old journal includes removing it, but the new one has to stay until the end.
  const others = changes.filter(([key]) => !journalKeys.includes(key));
  for (const slice of inSlices(others, KEYS_PER_CALL)) {
    await storage.setMany(
      Object.fromEntries(slice.map(([key, text]) => [key, text ?? ''])),
    );
  }
  const removed = changes.flatMap(([key, text]) => (text === null ? key : []));
  for (const keys of inSlices([...journalKeys, ...removed], KEYS_PER_CALL)) {
    await storage.removeMany(keys);
  }
}

async function writeJournal(
  storage: KeyValueStorage,
  changes: readonly Change[],
): Promise<string[]> {
  const pages = inSlices(
    changes,
    PAGE_LENGTH,
    ([key, text]) => key.length + (text?.length ?? 0),
  );
  const entries: Record<string, string> = {[JOURNAL_KEY]: `${pages.length}`};
  journalPageKeys(pages.length).forEach((key, index) => {
    entries[key] = JSON.stringify(pages[index]);
  });
  await storage.setMany(entries);
  return Object.keys(entries);
}
