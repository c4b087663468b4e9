export * from './preview';
export * from './snapshot';
