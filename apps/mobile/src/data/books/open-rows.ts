import type { Replica } from '@childminder/core/sync';
import { Signal } from '../signal';
import type { RecordRow } from '../storage/record-row';
import type { Table } from '../storage/table';

/** The records of any year that are not at rest: unsent, refused, or with a rival version. */
export class OpenRows {
  readonly changed = new Signal();
  private readonly unsentById = new Map<string, RecordRow>();
  private readonly troubledById = new Map<string, RecordRow>();
  private troubledRows: readonly Replica[] = [];

  static async open(table: Table<RecordRow>): Promise<OpenRows> {
    const open = new OpenRows();
    const apply = (rows: readonly RecordRow[]): void => open.apply(rows);
    table.subscribe(apply);
    await table.load(() => table.select(['state'], { state: { $eq: 'open' } }), apply);
    return open;
  }

  get unsent(): ReadonlyMap<string, RecordRow> {
    return this.unsentById;
  }

  /** Refused, or with a rival. The array keeps its identity until one of them changes. */
  get troubled(): readonly Replica[] {
    return this.troubledRows;
  }

  private apply(rows: readonly RecordRow[]): void {
    let isTroubleChanged = false;
    for (const row of rows) {
      if (row.unsent) this.unsentById.set(row.id, row);
      else this.unsentById.delete(row.id);

      const isTroubled = Boolean(row.rivals ?? row.unsent?.refusal);
      if (isTroubled) this.troubledById.set(row.id, row);
      if (isTroubled || this.troubledById.delete(row.id)) isTroubleChanged = true;
    }
    if (isTroubleChanged) this.troubledRows = [...this.troubledById.values()];
    this.changed.emit();
  }
}
