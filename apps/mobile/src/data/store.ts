import type { AnyRecord, Books, Change, Kind, RecordOf, WriteResult } from '@childminder/core/records';
import type { DeviceValues } from './device-values';
import type { Queue } from './queue/queue';

/** Her records and what else this device keeps for her. */
export interface Store {
  readonly userId: string;
  write(change: Change): Promise<WriteResult>;
  books(year: number): Promise<Books>;
  find(id: string): Promise<AnyRecord | undefined>;
  /** Of all years, read from the disk each time. */
  recordsOfKind<K extends Kind>(kind: K): Promise<RecordOf<K>[]>;
  allRecords(): Promise<AnyRecord[]>;
  /** The same in small parts: the standing records first, and then back in time. `year` is where most will be. */
  recordsInParts(year: number): AsyncIterable<AnyRecord[]>;
  readonly device: DeviceValues;
  readonly queue: Queue;
}
