export * from './count';
export * from './direction';
export {formatDistance, parseDistance} from './distance';
export * from './formatter';
export * from './initials';
export * from './labels';
export * from './speed';
export {formatElapsed, formatTime} from './time';
export * from './workout';
