import type { DatabaseConnection } from './connection';
import { NewerSchemaError } from './failures';
import { MIGRATIONS } from './migrations';

/** Applies each missing migration in its own transaction, together with its version number. */
export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>({ sql: 'PRAGMA user_version' });
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index >= storedVersion) {
      const sqlTexts = [...migration, `PRAGMA user_version = ${index + 1}`];
      await connection.executeBatch(sqlTexts.map(sql => ({ sql })));
    }
  }
}
