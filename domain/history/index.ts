export * from './calendar';
export * from './corrections';
export * from './filters';
export * from './totals';
export * from './topThree';
