export * from './amendments';
export * from './createRecorder';
export * from './findChipKeeper';
export {newWorkout} from './newWorkout';
export type * from './types';
export * from './whyNoTime';
