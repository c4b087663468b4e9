import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../../services/ports';

/** An IndexedDB database. */
export function openStorage(name: string): KeyValueStorage {
  const {getAllKeys, getMany, setMany, removeMany} = createAsyncStorage(name);
  let askedToPersist = false;

  return {
    getAllKeys,
    getMany,
    removeMany,
    setMany(entries) {
      if (!askedToPersist) {
        askedToPersist = true;
        // Unasked, a browser that runs short of space may evict the database. Some answer by
        // prompting, so the write does not wait. Plain HTTP pages have no `navigator.storage`.
        void navigator.storage?.persist();
      }
      return setMany(entries);
    },
  };
}
