import { accept, type Result, refuse } from '@childminder/core/result';
import { createRxDatabase, type RxDatabase, type RxJsonSchema } from 'rxdb/plugins/core';
import { type DeviceRow, DeviceValues, deviceValue } from '../device-values';
import type { DeviceStorage } from './device-storage.types';
import { type RecordRow, recordRowSchema } from './record-row';
import { Table } from './table';

export interface Database {
  readonly records: Table<RecordRow>;
  readonly device: DeviceValues;
  close(): Promise<void>;
  /** Closes it and takes it off the device. */
  remove(): Promise<void>;
}

/** Takes the database one format further. It runs again if the app is stopped halfway. */
export type Migration = (database: Database) => Promise<void>;

/** The first takes format 1 to format 2, and so on. */
const MIGRATIONS: readonly Migration[] = [];

const storedFormat = deviceValue<number | undefined>('format', undefined);

// Never changes, so that every release can read which format the rest is in.
const deviceRowSchema: RxJsonSchema<Omit<DeviceRow, '_deleted'>> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: { id: { type: 'string', maxLength: 200 }, value: {} },
  required: ['id'],
};

async function openCollections(
  rxDatabase: RxDatabase,
  migrations: readonly Migration[],
): Promise<Result<Database, 'data-too-new'>> {
  const { device: deviceRows } = await rxDatabase.addCollections({ device: { schema: deviceRowSchema } });
  const device = await DeviceValues.open(new Table<DeviceRow>(deviceRows));
  const latestFormat = migrations.length + 1;
  const format = device.get(storedFormat) ?? latestFormat;
  if (format > latestFormat) return refuse('data-too-new');

  const { records } = await rxDatabase.addCollections({ records: { schema: recordRowSchema } });
  const database: Database = {
    records: new Table<RecordRow>(records),
    device,
    close: async () => void (await rxDatabase.close()),
    remove: async () => void (await rxDatabase.remove()),
  };
  for (const [step, migrate] of migrations.slice(format - 1).entries()) {
    await migrate(database);
    await device.update(storedFormat, () => format + step + 1);
  }
  if (!device.get(storedFormat)) await device.update(storedFormat, () => latestFormat);
  return accept(database);
}

export async function openDatabase(
  { rxStorage, isShared }: DeviceStorage,
  userId: string,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Result<Database, 'data-too-new'>> {
  const rxDatabase = await createRxDatabase({
    name: `books-${userId}`,
    storage: rxStorage,
    multiInstance: isShared,
    // RxDB's own hash needs crypto.subtle, which Hermes lacks. It only compares schemas, for which their text will do.
    hashFunction: async (input) => String(input),
  });
  let opened: Result<Database, 'data-too-new'> | undefined;
  try {
    opened = await openCollections(rxDatabase, migrations);
    return opened;
  } finally {
    if (!opened?.ok) await rxDatabase.close();
  }
}
