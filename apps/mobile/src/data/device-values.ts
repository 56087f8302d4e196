import type { StorageProblem } from '@childminder/core/records';
import { accept, type Result } from '@childminder/core/result';
import { Signal } from './signal';
import { refuseForStorage } from './storage/storage-problem';
import type { Table } from './storage/table';

export interface DeviceRow {
  readonly id: string;
  readonly value?: unknown;
  readonly _deleted?: boolean;
}

/** Names a JSON value that belongs to this device and this account, and never syncs. */
export interface DeviceValue<Value> {
  readonly name: string;
  readonly fallback: Value;
}

export function deviceValue<Value>(name: string, fallback: Value): DeviceValue<Value> {
  return { name, fallback };
}

/** The unsynced collection. It is small, so all of it is kept in memory and reads are immediate. */
export class DeviceValues {
  readonly changed = new Signal();
  private readonly values = new Map<string, unknown>();

  private constructor(private readonly table: Table<DeviceRow>) {}

  static async open(table: Table<DeviceRow>): Promise<DeviceValues> {
    const device = new DeviceValues(table);
    const apply = (rows: readonly DeviceRow[]): void => {
      for (const { id, value } of rows) {
        if (value === undefined) device.values.delete(id);
        else device.values.set(id, value);
      }
      device.changed.emit();
    };
    table.subscribe(apply);
    await table.load(() => table.select([], {}), apply);
    return device;
  }

  get<Value>({ name, fallback }: DeviceValue<Value>): Value {
    return (this.values.get(name) as Value | undefined) ?? fallback;
  }

  valuesNamed(prefix: string): unknown[] {
    return [...this.values].filter(([name]) => name.startsWith(prefix)).map(([, value]) => value);
  }

  /** Builds on the stored value, also when another tab has just changed it. Throws if storage fails. */
  update<Value>({ name, fallback }: DeviceValue<Value>, next: (value: Value) => Value): Promise<void> {
    return this.table.update([name], (stored) => {
      const value = next((stored.get(name)?.value as Value | undefined) ?? fallback);
      return [{ id: name, value, _deleted: value === undefined }];
    });
  }

  set<Value>(key: DeviceValue<Value>, value: Value): Promise<Result<void, StorageProblem>> {
    return this.update(key, () => value).then(accept, refuseForStorage);
  }

  remove(key: DeviceValue<unknown>): Promise<Result<void, StorageProblem>> {
    return this.set(key, undefined);
  }
}
