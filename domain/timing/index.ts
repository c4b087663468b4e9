export {byReceiverOrder} from './attribution';
export * from './course';
export * from './doubt';
export * from './reading';
export * from './results';
export * from './rounding';
export * from './Timing';
