export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A key that holds nothing maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** One secret in the platform's keystore. */
export interface Keystore {
  /** Null when nothing is stored, or when it can no longer be read. */
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
