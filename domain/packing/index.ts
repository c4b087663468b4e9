export {BATCH_SIZE, countInBatch, unpackBatch} from './batch';
export * from './batches';
export {PackingError} from './varints';
