export * from './athlete';
export * from './exercise';
export * from './fields';
export * from './workout';
