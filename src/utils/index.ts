export * from './artColors';
export * from './colors';
export * from './fonts';
export * from './fontScale';
export type {IconName} from './icons';
export * from './layout';
export * from './metrics';
export * from './theme';
