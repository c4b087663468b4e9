import {derivedId} from '../../../domain/model';
import {nameKey} from '../../../domain/search';
import {RowError} from './problems';

interface Named {
  id: string;
  name: string;
}

/** Importing a name on two devices makes one record, which is still found after it is renamed. */
export const importedId = (kind: 'athlete' | 'team', name: string): string =>
  derivedId('import', kind, nameKey(name));

/**
 * Makes a search for the library's record of a name. Among namesakes it takes the only one that
 * `fits`, or the only one spelled just so, and otherwise refuses to guess.
 */
export function matcher<Item extends Named>(
  kind: 'athlete' | 'team',
  library: readonly Item[],
): (name: string, fits?: (item: Item) => boolean) => Item | undefined {
  const byId = new Map(library.map(item => [item.id, item]));
  const byName = new Map<string, Item[]>();
  for (const item of library) {
    const key = nameKey(item.name);
    byName.set(key, [...(byName.get(key) ?? []), item]);
  }
  return (name, fits = () => true) => {
    const namesakes = byName.get(nameKey(name));
    if (!namesakes) {
      return byId.get(importedId(kind, name));
    }
    const match = [
      namesakes,
      namesakes.filter(fits),
      namesakes.filter(item => item.name === name),
    ].find(items => items.length === 1);
    if (!match) {
      throw new RowError(
        `Your library has ${namesakes.length} ${kind}s called ${name}. Give them different names there, so that it is clear which is meant.`,
      );
    }
    return match[0];
  };
}
