export * from './abort';
export {UUIDS} from './codec';
export * from './createReceiver';
export * from './keepLastReceiver';
export {LinkError} from './LinkError';
export {receiverStateOf, UNNAMED_RECEIVER} from './state';
