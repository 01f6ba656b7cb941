import {
  Model,
  Q,
  tableSchema,
  type Collection,
  type ColumnSchema,
  type Database,
  type TableSchema,
} from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';

type RawValue = string | number | boolean | null;

interface Column {
  type: 'string' | 'number' | 'boolean' | 'json';
  isOptional?: boolean;
  isIndexed?: boolean;
}

/**
 * Typed access to one WatermelonDB table. Rows are immutable plain objects, which React, worklets
 * and the network can all take. Each `prepare…` method must run inside `database.write`, and its
 * result must go to `commitChanges`.
 */
export class Table<Row extends { id: string }> {
  readonly schema: TableSchema;
  readonly modelClass: typeof Model;
  private readonly columns: [name: string, column: Column][];
  private readonly sortKeys: [name: string, getValue: (row: Row) => number][];
  private readonly rowCache = new WeakMap<Model, { rawValues: RawValue[]; row: Row }>();

  /** Each of `sortKeys` adds an indexed column that is computed from the row, for use in queries. */
  constructor(
    name: string,
    columns: Record<Exclude<keyof Row, 'id'>, Column>,
    sortKeys: Record<string, (row: Row) => number> = {},
  ) {
    this.columns = Object.entries(columns);
    this.sortKeys = Object.entries(sortKeys);
    this.modelClass = class extends Model {
      static override table = name;
    };
    this.schema = tableSchema({
      name,
      columns: [
        ...this.columns.map(([columnName, { type, ...options }]): ColumnSchema => ({
          name: columnName,
          type: type === 'json' ? 'string' : type,
          ...options,
        })),
        ...this.sortKeys.map(([keyName]): ColumnSchema => ({
          name: keyName,
          type: 'number',
          isIndexed: true,
        })),
      ],
    });
  }

  async getRows(database: Database, ...clauses: Q.Clause[]): Promise<Row[]> {
    return (await this.fetchRecords(database, clauses)).map((record) => this.toRow(record));
  }

  async findRow(database: Database, id: string): Promise<Row | null> {
    const [row] = await this.getRows(database, Q.where('id', id));
    return row ?? null;
  }

  /** Emits when a row joins, leaves or changes. An unchanged row keeps its identity. */
  observeRows(database: Database, ...clauses: Q.Clause[]): Observable<Row[]> {
    return this.getCollection(database)
      .query(clauses)
      .observeWithColumns(this.columns.map(([name]) => name))
      .pipe(map((records) => records.map((record) => this.toRow(record))));
  }

  observeRow(database: Database, id: string): Observable<Row | null> {
    return this.observeRows(database, Q.where('id', id)).pipe(map(([row]) => row ?? null));
  }

  async prepareUpsert(database: Database, rows: Row[]): Promise<Change[]> {
    const records = await this.fetchRecords(database, [
      Q.where('id', Q.oneOf(rows.map(({ id }) => id))),
    ]);
    const recordsById = new Map(records.map((record) => [record.id, record]));
    return rows.map((row) => () => {
      const assignRow = (record: Model): void => this.assignRow(record, row);
      return (
        recordsById.get(row.id)?.prepareUpdate(assignRow) ??
        this.getCollection(database).prepareCreate(assignRow)
      );
    });
  }

  async prepareDelete(database: Database, ...clauses: Q.Clause[]): Promise<Change[]> {
    return (await this.fetchRecords(database, clauses)).map(
      (record) => () => record.prepareDestroyPermanently(),
    );
  }

  private getCollection(database: Database): Collection<Model> {
    return database.get(this.schema.name);
  }

  private fetchRecords(database: Database, clauses: Q.Clause[]): Promise<Model[]> {
    return this.getCollection(database).query(clauses).fetch();
  }

  private assignRow(record: Model, row: Row): void {
    record._raw.id = row.id;
    for (const [name, { type }] of this.columns) {
      const value = row[name as keyof Row];
      // WatermelonDB would store NaN and Infinity as 0.
      if (typeof value === 'number' && !Number.isFinite(value)) {
        throw new RangeError(`${this.schema.name}.${name} must be finite, received ${value}`);
      }
      record._setRaw(name, type === 'json' ? JSON.stringify(value) : (value as RawValue));
    }
    for (const [name, getValue] of this.sortKeys) record._setRaw(name, getValue(row));
  }

  private toRow(record: Model): Row {
    const rawValues = this.columns.map(([name]) => record._getRaw(name) as RawValue);
    const cached = this.rowCache.get(record);
    if (cached?.rawValues.every((value, index) => value === rawValues[index])) return cached.row;

    const fields = this.columns.map(([name, { type }], index) => [
      name,
      type === 'json' ? JSON.parse(rawValues[index] as string) : rawValues[index],
    ]);
    const row = { id: record.id, ...Object.fromEntries(fields) } as Row;
    this.rowCache.set(record, { rawValues, row });
    return row;
  }
}

/** Deferred, because WatermelonDB requires a prepared record to be committed in the same tick. */
export type Change = () => Model;

/** Commits the results of `prepare…` calls in one transaction. */
export async function commitChanges(
  database: Database,
  ...preparedChanges: Promise<Change[]>[]
): Promise<void> {
  const changes = (await Promise.all(preparedChanges)).flat();
  await database.batch(changes.map((prepareRecord) => prepareRecord()));
}
