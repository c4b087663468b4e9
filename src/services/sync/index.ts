export * from './createSync';
export type * from './types';
