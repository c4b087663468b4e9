export {UnreadableDataError} from './batches';
export * from './createDeviceStore';
export type * from './types';
