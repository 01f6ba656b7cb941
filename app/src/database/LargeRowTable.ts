import type { Database, Model, Q } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { switchMap, type Observable } from 'rxjs';
import { Table, type Change } from './Table';

/**
 * A table of large rows that never change. WatermelonDB keeps every record that it has read or
 * written until the app exits, so a long upload or restore would fill the memory. Rows are read raw,
 * so a boolean column would come back from SQLite as a number.
 */
export class LargeRowTable<Row extends { id: string }> extends Table<Row> {
  /** Bypasses the record cache. */
  override async getRows(database: Database, ...clauses: Q.Clause[]): Promise<Row[]> {
    const rawRecords = await this.getCollection(database).query(clauses).unsafeFetchRaw();
    return rawRecords.map((rawValues) => this.parseRow(rawValues));
  }

  /** Emits when the number of rows changes. */
  override observeRows(database: Database, ...clauses: Q.Clause[]): Observable<Row[]> {
    return this.observeRowCount(database, ...clauses).pipe(
      switchMap(() => this.getRows(database, ...clauses)),
    );
  }

  override async prepareUpsert(database: Database, rows: Row[]): Promise<Change[]> {
    const emptyValues = Object.fromEntries(this.schema.columnArray.map(({ name }) => [name, null]));
    const clearCachedRecord = (record: Model): void => void Object.assign(record._raw, emptyValues);
    const changes = await super.prepareUpsert(database, rows);
    return changes.map((change) => ({ ...change, afterCommit: clearCachedRecord }));
  }

  /** Reads nothing. On SQLite even a query for ids selects every column. */
  async prepareDeleteByIds(database: Database, ids: string[]): Promise<Change[]> {
    const collection = this.getCollection(database);
    return ids
      .map((id) => new this.modelClass(collection, sanitizedRaw({ id }, this.schema)))
      .map((record) => ({ prepareRecord: () => record.prepareDestroyPermanently() }));
  }
}
