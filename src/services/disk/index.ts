export * from './createDisk';
export type {Change} from './journal';
export type {Refusal, SafeStorage} from './SafeStorage';
export type {WriteState} from './WriteQueue';
export {REFUSAL_MESSAGES} from './SafeStorage';
