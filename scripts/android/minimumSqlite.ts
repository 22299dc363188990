import fs from 'node:fs';
import path from 'node:path';

import { MIGRATIONS } from '../../src/database/migrations';
import { runCommand } from './commands';
import { WIDGET_CORE_DIRECTORY } from './paths';

/** The version in Android 7 (API 24), the app's minSdk. */
const MINIMUM_SQLITE_VERSION = '3.9.2';

/** Stops at the first failed statement and throws. `options` are flags of the sqlite3 shell. */
export function runSql(databasePath: string, statements: string[], options: string[] = []): string {
  const command = process.env.SQLITE_3_9_2 ?? 'sqlite3';
  const [version] = runCommand(command, ['--version']).split(' ');
  if (version !== MINIMUM_SQLITE_VERSION) {
    throw new Error(
      `"${command}" is SQLite ${version}. Set SQLITE_3_9_2 to a sqlite3 ${MINIMUM_SQLITE_VERSION} executable.`,
    );
  }
  return runCommand(command, ['-bail', ...options, databasePath], `${statements.join(';\n')};\n`);
}

export function createMigratedDatabase(databasePath: string): void {
  runSql(databasePath, [...MIGRATIONS.flat(), `PRAGMA user_version = ${MIGRATIONS.length}`]);
}

function readWidgetStatements(): string[] {
  const source = fs.readFileSync(path.join(WIDGET_CORE_DIRECTORY, 'WidgetSql.kt'), 'utf8');
  const declarations = source.split('const val ').slice(1);
  return declarations.map(declaration => {
    const sql = declaration.match(/^\w+ =\s+"([^"]+)"\n/)?.[1];
    if (sql === undefined) {
      throw new Error(`WidgetSql.kt: expected one string literal in: ${declaration}`);
    }
    return sql.replaceAll('?', "'0'");
  });
}

/** Runs every widget statement on a counter that is one tap from its target. */
export function findWidgetSqlErrors(databasePath: string): string[] {
  createMigratedDatabase(databasePath);
  runSql(databasePath, ['UPDATE counter SET count = 32, target = 33', ...readWidgetStatements()]);
  const row = runSql(databasePath, ['SELECT count, rounds FROM counter']).trim();
  return row === '0|1' ? [] : [`Expected count|rounds to be 0|1 after the increment, got ${row}`];
}
