import { NativeModules } from 'react-native';
import initSqlJs, { type Database, type SqlJsStatic, type SqlValue } from 'sql.js';

type Callback = (value: unknown) => void;
type NativeMethod = 'open' | 'close' | 'renameDatabase' | 'backgroundExecuteSqlBatch';

interface NativeStatement {
  qid: number;
  sql: string;
  params: SqlValue[];
}

interface StatementFailure {
  pattern: RegExp;
  message: string;
  /** SQLite rolls the transaction back by itself on some errors, such as a full disk. */
  rollsBack?: boolean;
}

/** Android binds typed values for these verbs only. */
const TYPED_BINDING_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\s/i;

/**
 * The patched `SQLitePlugin.java` on sql.js, for one open database at a time. It follows that
 * file's protocol and binding rules, so a change to the Java patch needs the same change here.
 */
export class FakeSqliteNativeModule {
  /** File contents by name. The entry of an open database is updated when it closes. */
  readonly files = new Map<string, Uint8Array>();
  /** The SQL of each `backgroundExecuteSqlBatch` call. */
  readonly batches: string[][] = [];

  private connection: { name: string; database: Database } | null = null;
  private statementFailures: StatementFailure[] = [];
  private readonly callFailures = new Map<NativeMethod, string>();

  constructor(private readonly sqlJs: SqlJsStatic) {}

  /** Fails the next call of `method` before it has any effect. */
  failNextCall(method: NativeMethod, message: string): void {
    this.callFailures.set(method, message);
  }

  /** Fails the next statement that matches `failure.pattern`, including BEGIN, COMMIT and ROLLBACK. */
  failNextStatement(failure: StatementFailure): void {
    this.statementFailures.push(failure);
  }

  isInTransaction(): boolean {
    const database = this.getDatabase();
    try {
      database.run('BEGIN; ROLLBACK');
      return false;
    } catch {
      return true;
    }
  }

  /** Runs `sql` on a copy of the closed file `name`, and returns the values of each row. */
  queryFile(name: string, sql: string): SqlValue[][] {
    const database = new this.sqlJs.Database(this.files.get(name)?.slice());
    const values = database.exec(sql)[0]?.values ?? [];
    database.close();
    return values;
  }

  open({ name }: { name: string }, onSuccess: Callback, onError: Callback): void {
    this.dispatchCall('open', onSuccess, onError, () => {
      if (this.connection) {
        return 'database started';
      }
      const contents = this.files.get(name) ?? new Uint8Array();
      const database = new this.sqlJs.Database(contents.slice());
      // Android reads the schema while it opens the file, so a corrupt header fails here.
      database.exec('SELECT COUNT(*) FROM sqlite_master');
      this.files.set(name, contents);
      this.connection = { name, database };
      return 'Database opened';
    });
  }

  close(_options: { path: string }, onSuccess: Callback, onError: Callback): void {
    this.dispatchCall('close', onSuccess, onError, () => {
      if (this.connection) {
        this.files.set(this.connection.name, this.connection.database.export());
        this.connection.database.close();
        this.connection = null;
      }
      return 'database closed';
    });
  }

  renameDatabase(
    { name, newName }: { name: string; newName: string },
    onSuccess: Callback,
    onError: Callback,
  ): void {
    this.dispatchCall('renameDatabase', onSuccess, onError, () => {
      if (this.connection) {
        throw new Error(`cannot rename open database ${name}`);
      }
      for (const suffix of ['-journal', '-wal', '-shm', '']) {
        this.renameFileIfPresent(name + suffix, newName + suffix);
      }
      return 'database renamed';
    });
  }

  backgroundExecuteSqlBatch(
    { executes }: { executes: NativeStatement[] },
    onSuccess: Callback,
    onError: Callback,
  ): void {
    this.batches.push(executes.map(({ sql }) => sql));
    this.dispatchCall('backgroundExecuteSqlBatch', onSuccess, onError, () => {
      try {
        return executes.map(({ qid, sql, params }) => {
          const rows = this.executeStatement(sql, params);
          // Android omits `rows` when the cursor is empty.
          return { qid: String(qid), type: 'success', result: rows.length > 0 ? { rows } : {} };
        });
      } catch (error) {
        this.rollBackTransaction();
        throw error;
      }
    });
  }

  /** Calls back asynchronously, once, and with a string on failure, as the Java module does. */
  private dispatchCall(
    method: NativeMethod,
    onSuccess: Callback,
    onError: Callback,
    executeCall: () => unknown,
  ): void {
    const failureMessage = this.callFailures.get(method);
    this.callFailures.delete(method);
    Promise.resolve()
      .then(() => {
        if (failureMessage !== undefined) {
          throw new Error(failureMessage);
        }
        return executeCall();
      })
      .then(onSuccess, error => onError(error.message ?? String(error)));
  }

  private getDatabase(): Database {
    if (!this.connection) {
      throw new Error('database not open');
    }
    return this.connection.database;
  }

  private executeStatement(sql: string, params: SqlValue[]): object[] {
    const database = this.getDatabase();
    const failure = this.statementFailures.find(({ pattern }) => pattern.test(sql));
    if (failure) {
      this.statementFailures = this.statementFailures.filter(other => other !== failure);
      if (failure.rollsBack) {
        database.run('ROLLBACK');
      }
      throw new Error(failure.message);
    }

    // `prepare` compiles only the first statement of `sql`, as Android does.
    const statement = database.prepare(sql);
    try {
      statement.bind(
        TYPED_BINDING_PATTERN.test(sql) ? params : params.map(value => String(value ?? '')),
      );
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  private rollBackTransaction(): void {
    try {
      this.executeStatement(';ROLLBACK', []);
    } catch {
      // Expected if no transaction began, or if SQLite has already rolled back.
    }
  }

  private renameFileIfPresent(source: string, destination: string): void {
    const contents = this.files.get(source);
    if (!contents) {
      return;
    }
    if (this.files.has(destination)) {
      throw new Error(`cannot rename ${source} to ${destination}`);
    }
    this.files.set(destination, contents);
    this.files.delete(source);
  }
}

/**
 * Installs a fake with no files as `NativeModules.SQLite`. The library keeps its open state between
 * the tests of a file: reset it with `afterEach(() => nativeDatabase.archive())`.
 */
export async function installFakeSqliteNativeModule(): Promise<FakeSqliteNativeModule> {
  const fake = new FakeSqliteNativeModule(await initSqlJs());
  NativeModules.SQLite = fake;
  return fake;
}
