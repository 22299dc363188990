import type { Database } from 'sql.js';

import type { Statement } from '../src/database/connection';

export function queryRows<Row>(database: Database, { sql, params = [] }: Statement): Row[] {
  const statement = database.prepare(sql, params);
  try {
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

export function runTransaction(database: Database, statements: Statement[]): void {
  database.run('BEGIN');
  try {
    statements.forEach(statement => queryRows(database, statement));
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}
