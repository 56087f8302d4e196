import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import type { DeviceStorage } from './device-storage.types';

export const deviceStorage: DeviceStorage = { rxStorage: getRxStorageDexie(), isShared: true };
