import type { Database, SqlJsStatic, Statement as PreparedStatement } from 'sql.js';

import type { Statement } from '../src/database/connection';

/** A synchronous SQLite database. Like Android's, it reuses the statements that it has compiled. */
export class SqlJsDatabase {
  private readonly database: Database;
  private readonly preparedStatements = new Map<string, PreparedStatement>();

  constructor(sqlJs: SqlJsStatic, file?: Uint8Array) {
    this.database = new sqlJs.Database(file);
  }

  queryRows<Row>({ sql, params = [] }: Statement): Row[] {
    const statement = this.preparedStatements.get(sql) ?? this.database.prepare(sql);
    this.preparedStatements.set(sql, statement);
    try {
      statement.bind(params);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.reset();
    }
  }

  runTransaction(statements: Statement[]): void {
    this.queryRows({ sql: 'BEGIN' });
    try {
      statements.forEach(statement => this.queryRows(statement));
      this.queryRows({ sql: 'COMMIT' });
    } catch (error) {
      this.queryRows({ sql: 'ROLLBACK' });
      throw error;
    }
  }

  exportFile(): Uint8Array {
    // sql.js frees every prepared statement on export.
    this.preparedStatements.clear();
    return this.database.export();
  }

  close(): void {
    this.database.close();
  }
}
