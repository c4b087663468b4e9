import type {Permissions} from '../../services/ports';

/** A browser grants nothing in advance: choosing a device in its own dialog is the permission. */
export const permissions: Permissions = {
  hasBluetooth: async () => true,
  requestBluetooth: async () => true,
};
