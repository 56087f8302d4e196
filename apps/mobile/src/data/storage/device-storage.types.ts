import type { RxStorage } from 'rxdb/plugins/core';

export interface DeviceStorage {
  readonly rxStorage: RxStorage<unknown, unknown>;
  /** True where several tabs may have the same database open. */
  readonly isShared: boolean;
}
