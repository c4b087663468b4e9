export * from './account';
export * from './compactPush';
export * from './errors';
export * from './limits';
export * from './paths';
export * from './shares';
export * from './support';
export * from './sync';
