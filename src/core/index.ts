export * from './core';
export * from './CoreProvider';
export {useAppDispatch, useAppSelector, useServices} from './hooks';
export type {RootState} from './rootReducer';
export * from './selectors';
