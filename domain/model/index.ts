export * from './athlete';
export * from './detection';
export * from './exercise';
export * from './id';
export * from './limits';
export * from './record';
export * from './settings';
export * from './workout';
