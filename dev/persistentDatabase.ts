import type { SqlJsStatic } from 'sql.js';

import type { DatabaseConnection, DatabaseDriver } from '../src/database/connection';
import { SqlJsDatabase } from '../test/sqlJsDatabase';

const STORAGE_KEY = 'teduh.db';

function encodeFile(file: Uint8Array): string {
  return new TextDecoder('utf-16le').decode(Uint16Array.from(file));
}

function decodeFile(text: string): Uint8Array {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

/** SQLite in WebAssembly. The whole file is saved to `localStorage` with each commit. */
export function createPersistentDatabase(sqlJs: SqlJsStatic): DatabaseDriver {
  let loaded: { database: SqlJsDatabase; text: string | null } | null = null;

  /** Loads the file again if another tab has changed it, or if the last save failed. */
  function getDatabase(): SqlJsDatabase {
    const text = localStorage.getItem(STORAGE_KEY);
    if (!loaded || loaded.text !== text) {
      loaded?.database.close();
      loaded = {
        database: new SqlJsDatabase(sqlJs, text === null ? undefined : decodeFile(text)),
        text,
      };
    }
    return loaded.database;
  }

  const connection: DatabaseConnection = {
    query: async statement => getDatabase().queryRows(statement),
    async executeBatch(statements) {
      const database = getDatabase();
      database.runTransaction(statements);
      loaded = { database, text: encodeFile(database.exportFile()) };
      localStorage.setItem(STORAGE_KEY, loaded.text!);
    },
  };

  return {
    open: async () => connection,
    async archive() {
      const text = localStorage.getItem(STORAGE_KEY) ?? '';
      localStorage.setItem(`${STORAGE_KEY}.archive-${Date.now()}`, text);
      localStorage.removeItem(STORAGE_KEY);
    },
  };
}
