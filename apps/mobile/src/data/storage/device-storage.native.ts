import { sqlite } from '@/platform/sqlite';
import type { DeviceStorage } from './device-storage.types';
import { sqliteStorage } from './sqlite-storage';

export const deviceStorage: DeviceStorage = sqliteStorage(sqlite);
