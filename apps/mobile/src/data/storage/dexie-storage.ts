import type { DexieSettings, PreparedQuery, RxStorageQueryResult } from 'rxdb/plugins/core';
import {
  getKeyRangeByQueryPlan,
  getRxStorageDexie,
  type RxStorageInstanceDexie,
} from 'rxdb/plugins/storage-dexie';
import type { DeviceStorage } from './device-storage.types';

function isWholeRange({ query, queryPlan }: PreparedQuery<unknown>): boolean {
  return (
    queryPlan.selectorSatisfiedByIndex &&
    queryPlan.sortSatisfiedByIndex &&
    !query.skip &&
    query.limit === undefined
  );
}

/** RxDB walks a cursor, which costs an event for each record. One request reads a year in a third of the time. */
function readRangesAtOnce<Doc>(instance: RxStorageInstanceDexie<Doc>, keyRanges: unknown): void {
  const walk = instance.query.bind(instance);
  instance.query = async (prepared): Promise<RxStorageQueryResult<Doc>> => {
    if (instance.closed || !isWholeRange(prepared as PreparedQuery<unknown>)) return walk(prepared);
    const { booleanIndexes, dexieTable } = await instance.internals;
    const range: IDBKeyRange = getKeyRangeByQueryPlan(booleanIndexes, prepared.queryPlan, keyRanges);
    const rows = await dexieTable
      .where(`[${prepared.queryPlan.index.join('+')}]`)
      .between(range.lower, range.upper, !range.lowerOpen, !range.upperOpen)
      .toArray();
    // RxDB would copy each row in depth to restore keys that start with a pipe. Ours have none.
    for (const row of rows) row._deleted = row._deleted === '1';
    return { documents: rows };
  };
}

/** RxDB's storage on IndexedDB, which all tabs of the browser share. */
export function dexieStorage(settings: DexieSettings = {}): DeviceStorage {
  const dexie = getRxStorageDexie(settings);
  return {
    isShared: true,
    rxStorage: {
      name: dexie.name,
      rxdbVersion: dexie.rxdbVersion,
      createStorageInstance: async (params) => {
        const instance = await dexie.createStorageInstance({ ...params, options: settings });
        readRangesAtOnce(instance, settings.IDBKeyRange);
        return instance;
      },
    },
  };
}
