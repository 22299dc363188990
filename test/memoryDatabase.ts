import type { SqlJsStatic } from 'sql.js';

import type {
  DatabaseConnection,
  DatabaseDriver,
  SqlValue,
  Statement,
} from '../src/database/connection';
import { SqlJsDatabase } from './sqlJsDatabase';

export type WriteFault =
  /** Rejects without a commit. */
  | 'error'
  | 'diskFull'
  /** Never responds and never commits. */
  | 'noResponse'
  /** Commits but never responds. */
  | 'lostResponse';

/** The app's real SQL on an in-memory SQLite database, with switches for storage faults. */
export class MemoryDatabase implements DatabaseDriver, DatabaseConnection {
  /** Each write attempt consumes the first entry. */
  writeFaults: WriteFault[] = [];
  /** Applies to every write attempt for which `writeFaults` has no entry. */
  persistentWriteFault: WriteFault | null = null;
  writeDelayMs = 0;
  openError: Error | null = null;
  readError: Error | null = null;
  /** The statements of each write attempt. */
  readonly transactions: Statement[][] = [];
  readonly queries: Statement[] = [];
  readonly archivedFiles: Uint8Array[] = [];

  private database: SqlJsDatabase;

  constructor(
    private readonly sqlJs: SqlJsStatic,
    file?: Uint8Array,
  ) {
    this.database = new SqlJsDatabase(sqlJs, file);
  }

  /** Runs `sql` at once and without faults, as a second writer or for an assertion. */
  runSql<Row>(sql: string, params?: SqlValue[]): Row[] {
    return this.database.queryRows({ sql, params });
  }

  exportFile(): Uint8Array {
    return this.database.exportFile();
  }

  async open(): Promise<DatabaseConnection> {
    if (this.openError) {
      throw this.openError;
    }
    return this;
  }

  async archive(): Promise<void> {
    this.archivedFiles.push(this.exportFile());
    this.database = new SqlJsDatabase(this.sqlJs);
    this.openError = null;
  }

  async query<Row>(statement: Statement): Promise<Row[]> {
    this.queries.push(statement);
    if (this.readError) {
      throw this.readError;
    }
    return this.database.queryRows(statement);
  }

  async executeBatch(statements: Statement[]): Promise<void> {
    this.transactions.push(statements);
    const fault = this.writeFaults.shift() ?? this.persistentWriteFault;
    if (this.writeDelayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.writeDelayMs));
    }
    if (fault === 'error' || fault === 'diskFull') {
      throw new Error(fault === 'error' ? 'disk I/O error' : 'database or disk is full');
    }
    if (fault !== 'noResponse') {
      this.database.runTransaction(statements);
    }
    if (fault) {
      await new Promise(() => {});
    }
  }
}
