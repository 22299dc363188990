import initSqlJs, { type SqlJsStatic } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { DatabaseDriver } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { addDays, toDateKey } from '../src/features/time/dates';
import { MemoryDatabase, type WriteFault } from '../test/memoryDatabase';
import { buildSampleHistory } from '../test/sampleHistory';
import { createPersistentDatabase } from './persistentDatabase';

declare global {
  interface Window {
    /** Lets browser tests act as the widget, and change the faults while the app runs. */
    memoryDatabase?: MemoryDatabase;
  }
}

const MEMORY_SWITCHES = ['database', 'history', 'sql', 'writes', 'writeDelay'];

async function createMemoryDatabase(
  sqlJs: SqlJsStatic,
  switches: URLSearchParams,
): Promise<MemoryDatabase> {
  const mode = switches.get('database');
  if (mode === 'corrupt') {
    return new MemoryDatabase(sqlJs, new Uint8Array(4096).fill(1));
  }
  const database = new MemoryDatabase(sqlJs);
  if (mode === 'diskFull') {
    database.persistentWriteFault = 'diskFull';
    return database;
  }
  await migrateDatabase(database);
  const historyDayCount = Number(switches.get('history'));
  if (historyDayCount > 0) {
    const yesterday = addDays(toDateKey(new Date()), -1);
    await database.executeBatch(buildSampleHistory(yesterday, historyDayCount));
  }
  switches.getAll('sql').forEach(sql => database.runSql(sql));
  if (mode === 'newerSchema') {
    database.runSql('PRAGMA user_version = 999');
  }
  database.openError = mode === 'unopenable' ? new Error('Could not open database') : null;
  database.persistentWriteFault = switches.get('writes') as WriteFault | null;
  database.writeDelayMs = Number(switches.get('writeDelay'));
  return database;
}

/** Sample data and faults always use an in-memory database, and never touch the stored one. */
export async function createPreviewDatabase(switches: URLSearchParams): Promise<DatabaseDriver> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  if (!MEMORY_SWITCHES.some(name => switches.has(name))) {
    return createPersistentDatabase(sqlJs);
  }
  window.memoryDatabase = await createMemoryDatabase(sqlJs, switches);
  return window.memoryDatabase;
}
