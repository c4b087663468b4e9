export * from './createDisk';
export type {Change} from './journal';
export type {SafeStorage} from './SafeStorage';
export {REFUSAL_MESSAGES} from './SafeStorage';
