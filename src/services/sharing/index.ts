export * from './createInbox';
export * from './createSharing';
