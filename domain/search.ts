interface Searchable {
  name: string;
  chipId?: string | null;
}

/** Names are the same whatever their case, accents and punctuation. */
export const nameKey = (name: string): string =>
  name
    .replace(/[‘’´`]/g, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s.,\u2010-\u2015-]+/g, ' ')
    .trim()
    .toLowerCase();

// Records never change in place, so each is normalised once and not at every keystroke.
const searchedTexts = new WeakMap<Searchable, string>();

function searchedText(record: Searchable): string {
  const text =
    searchedTexts.get(record) ??
    nameKey(`${record.name} ${record.chipId ?? ''}`);
  searchedTexts.set(record, text);
  return text;
}

/** The records whose name or chip holds every word of the query, in their own order. */
export function matching<Item extends Searchable>(
  records: readonly Item[],
  query: string,
): readonly Item[] {
  const words = nameKey(query).split(' ').filter(Boolean);
  return words.length === 0
    ? records
    : records.filter(record => {
        const text = searchedText(record);
        return words.every(word => text.includes(word));
      });
}

/** Returns the records whose `nameKey` equals that of `name`. */
export function findByName<Item extends Searchable>(
  records: readonly Item[],
  name: string,
): Item[] {
  const key = nameKey(name);
  return matching(records, name).filter(record => nameKey(record.name) === key);
}
