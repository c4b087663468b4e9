import {createHash, createHmac, randomBytes} from 'node:crypto';

export const randomSecret = (): string => randomBytes(32).toString('base64url');

export const digest = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

/** A hash that a copy of the database alone cannot reproduce. */
export const keyedDigest = (key: string, ...parts: string[]): string =>
  createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
