export type SqlValue = string | number | null;

export interface Statement {
  sql: string;
  params?: SqlValue[];
}

export interface DatabaseConnection {
  /** Android binds every parameter of a `SELECT` as a string: compare it with a column only. */
  query<Row>(statement: Statement): Promise<Row[]>;
  /** Runs `statements` in one transaction. Rolls back and rejects if any of them fails. */
  executeBatch(statements: Statement[]): Promise<void>;
}

export interface DatabaseDriver {
  /** Opens the database file, and creates it if it is absent. Never deletes or replaces it. */
  open(): Promise<DatabaseConnection>;
  /** Renames the database file, so that it is kept and the next `open` creates an empty one. */
  archive(): Promise<void>;
}
