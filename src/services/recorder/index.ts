export * from './amendments';
export * from './createRecorder';
export {newWorkout} from './newWorkout';
export type * from './types';
export * from './whyNoTime';
