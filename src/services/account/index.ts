export * from './createAccount';
export type * from './types';
