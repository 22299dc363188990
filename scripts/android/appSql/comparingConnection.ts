import type { DatabaseConnection, SqlValue, Statement } from '../../../src/database/connection';
import type { MemoryDatabase } from '../../../test/memoryDatabase';
import { runSql } from '../minimumSqlite';

function formatLiteral(value: SqlValue): string {
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value ?? 'NULL');
}

/** The 3.9.2 shell cannot bind parameters, so they become literals of the same type. */
function inlineParams(sql: string, params: SqlValue[]): string {
  return sql.replace(/\?(\d+)/g, (placeholder, position) => {
    const value = params[Number(position) - 1];
    if (value === undefined) {
      throw new Error(`No value for ${placeholder} in: ${sql}`);
    }
    return formatLiteral(value);
  });
}

/** Reproduces the output of `sqlite3 -header`. */
function formatRows(rows: object[]): string {
  const lines = rows[0] ? [Object.keys(rows[0]), ...rows.map(Object.values)] : [];
  return lines.map(values => `${values.join('|')}\n`).join('');
}

/** Runs each statement on sql.js and on SQLite 3.9.2, and records every difference. */
export class ComparingConnection implements DatabaseConnection {
  readonly differences: string[] = [];

  constructor(
    private readonly reference: MemoryDatabase,
    private readonly databasePath: string,
  ) {}

  async query<Row>(statement: Statement): Promise<Row[]> {
    this.compareResults([statement]);
    return this.reference.query(statement);
  }

  /** Rejects if either engine fails. */
  async executeBatch(statements: Statement[]): Promise<void> {
    const sqlTexts = statements.map(({ sql, params = [] }) => inlineParams(sql, params));
    runSql(this.databasePath, ['BEGIN', ...sqlTexts, 'COMMIT']);
    await this.reference.executeBatch(statements);
  }

  compareTables(): void {
    const tables = this.reference.runSql<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    this.compareResults(tables.map(({ name }) => ({ sql: `SELECT * FROM ${name} ORDER BY 1, 2` })));
  }

  private compareResults(queries: Statement[]): void {
    // Android binds every parameter of a SELECT as a string.
    const sqlTexts = queries.map(({ sql, params = [] }) => inlineParams(sql, params.map(String)));
    const actual = runSql(this.databasePath, sqlTexts, ['-header']);
    const expected = queries
      .map(({ sql, params }) => formatRows(this.reference.runSql(sql, params)))
      .join('');
    if (actual !== expected) {
      this.differences.push(`sql.js returned\n${expected}but SQLite 3.9.2 returned\n${actual}`);
    }
  }
}
