import {sha256} from '@noble/hashes/sha2';
import uuid from 'react-native-uuid';

const UUID_BYTES = 16;

// The library only gives the bytes their form: its own randomness is Math.random, and its
// name-based ids keep fewer than half of their bits.
const toUuid = (bytes: Uint8Array): string =>
  uuid.v4({random: Array.from(bytes.subarray(0, UUID_BYTES))});

export const newId = (): string =>
  toUuid(crypto.getRandomValues(new Uint8Array(UUID_BYTES)));

/** The same parts always give the same id, so making a record twice makes one record. */
export const derivedId = (...parts: (string | number)[]): string =>
  toUuid(sha256(JSON.stringify(parts)));
