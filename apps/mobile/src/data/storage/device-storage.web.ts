import type { DeviceStorage } from './device-storage.types';
import { dexieStorage } from './dexie-storage';

export const deviceStorage: DeviceStorage = dexieStorage();
