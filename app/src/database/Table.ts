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
type RawValues = Record<string, RawValue>;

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
  private readonly rowCache = new WeakMap<Model, { rawValues: RawValues; row: Row }>();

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

  countRows(database: Database, ...clauses: Q.Clause[]): Promise<number> {
    return this.getCollection(database).query(clauses).fetchCount();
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

  observeRowCount(database: Database, ...clauses: Q.Clause[]): Observable<number> {
    const isThrottled = false;
    return this.getCollection(database).query(clauses).observeCount(isThrottled);
  }

  async prepareUpsert(database: Database, rows: Row[]): Promise<Change[]> {
    if (rows.length === 0) return [];
    const records = await this.fetchRecords(database, [matchIds(rows.map(({ id }) => id))]);
    const recordsById = new Map(records.map((record) => [record.id, record]));
    return rows.map((row) => {
      const rawValues = this.toRawValues(row);
      const record = recordsById.get(row.id);
      return record
        ? createUpdateChange(record, rawValues)
        : createInsertChange(this.getCollection(database), { ...rawValues, id: row.id });
    });
  }

  async prepareDelete(database: Database, ...clauses: Q.Clause[]): Promise<Change[]> {
    return (await this.fetchRecords(database, clauses)).map((record) => ({
      prepareRecord: () => record.prepareDestroyPermanently(),
      afterFailure: captureRecord(record),
    }));
  }

  protected getCollection(database: Database): Collection<Model> {
    return database.get(this.schema.name);
  }

  protected parseRow(rawValues: RawValues): Row {
    const fields = this.columns.map(([name, { type }]) => [
      name,
      type === 'json' ? JSON.parse(rawValues[name] as string) : rawValues[name],
    ]);
    return { id: rawValues.id, ...Object.fromEntries(fields) } as Row;
  }

  private fetchRecords(database: Database, clauses: Q.Clause[]): Promise<Model[]> {
    return this.getCollection(database).query(clauses).fetch();
  }

  private toRawValues(row: Row): RawValues {
    const rawValues: RawValues = {};
    for (const [name, { type }] of this.columns) {
      const value = row[name as keyof Row];
      // WatermelonDB would store NaN and Infinity as 0.
      if (typeof value === 'number' && !Number.isFinite(value)) {
        throw new RangeError(`${this.schema.name}.${name} must be finite, received ${value}`);
      }
      rawValues[name] = type === 'json' ? JSON.stringify(value) : (value as RawValue);
    }
    for (const [name, getValue] of this.sortKeys) rawValues[name] = getValue(row);
    return rawValues;
  }

  private toRow(record: Model): Row {
    const cached = this.rowCache.get(record);
    if (cached && this.columns.every(([name]) => cached.rawValues[name] === record._getRaw(name))) {
      return cached.row;
    }
    const rawValues = { ...record._raw };
    const row = this.parseRow(rawValues);
    this.rowCache.set(record, { rawValues, row });
    return row;
  }
}

export function matchIds(ids: string[]): Q.Clause {
  return Q.where('id', Q.oneOf(ids));
}

export interface Change {
  /** Deferred, because WatermelonDB requires a prepared record to be committed in the same tick. */
  prepareRecord(): Model;
  afterCommit?(record: Model): void;
  afterFailure?(): void;
}

/**
 * Returns a function that restores the current values of `record`. WatermelonDB changes its cached
 * record before the commit, and does not undo that when the commit fails.
 */
function captureRecord(record: Model): () => void {
  const rawValues = { ...record._raw };
  return () => Object.assign(record._raw, rawValues);
}

function createInsertChange(collection: Collection<Model>, rawValues: RawValues): Change {
  return { prepareRecord: () => collection.prepareCreateFromDirtyRaw(rawValues) };
}

function createUpdateChange(record: Model, rawValues: RawValues): Change {
  return {
    prepareRecord: () =>
      record.prepareUpdate(() => {
        for (const [name, value] of Object.entries(rawValues)) record._setRaw(name, value);
      }),
    afterFailure: captureRecord(record),
  };
}

/** Joins the results of `prepare…` calls. */
export async function combineChanges(...preparedChanges: Promise<Change[]>[]): Promise<Change[]> {
  return (await Promise.all(preparedChanges)).flat();
}

/** Commits the results of `prepare…` calls in one transaction. */
export async function commitChanges(
  database: Database,
  ...preparedChanges: Promise<Change[]>[]
): Promise<void> {
  const changes = await combineChanges(...preparedChanges);
  if (changes.length === 0) return;
  const records = changes.map((change) => change.prepareRecord());
  try {
    await database.batch(records);
  } catch (error) {
    for (const change of changes) change.afterFailure?.();
    throw error;
  }
  changes.forEach((change, index) => change.afterCommit?.(records[index]));
}
