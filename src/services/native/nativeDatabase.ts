import SQLite, { type ErrorCallback, type SQLiteDatabase } from 'react-native-sqlite-storage';

import type { DatabaseConnection, DatabaseDriver, Statement } from '../../database/connection';

const FILE_NAME = 'teduh.db';

/** Converts the library's callbacks to a promise that always rejects with an `Error`. */
function callLibrary<Result = void>(
  startCall: (onSuccess: (result: Result) => void, onError: ErrorCallback) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    startCall(resolve, error =>
      reject(new Error(typeof error === 'string' ? error : error.message)),
    );
  });
}

function createConnection(database: SQLiteDatabase): DatabaseConnection {
  return {
    // `database.executeSql` calls neither callback when the native call fails as a whole.
    query: <Row>({ sql, params = [] }: Statement) =>
      callLibrary<Row[]>((onSuccess, onError) => {
        database.readTransaction(transaction => {
          transaction.executeSql<Row>(sql, params, (_, result) => onSuccess(result.rows.raw()));
        }, onError);
      }),

    executeBatch: statements =>
      callLibrary((onSuccess, onError) => {
        database.sqlBatch(
          statements.map(({ sql, params = [] }) => [sql, params]),
          onSuccess,
          onError,
        );
      }),
  };
}

async function openConnection(): Promise<DatabaseConnection> {
  const database = await callLibrary<SQLiteDatabase>((onSuccess, onError) => {
    // On iOS, `default` is `Library/LocalDatabase`, which is excluded from iCloud backup.
    SQLite.openDatabase({ name: FILE_NAME, location: 'default' }, onSuccess, onError);
  });
  return createConnection(database);
}

/** The random suffix keeps the name unique when the device clock is set back. */
function createArchiveName(): string {
  return `teduh-archive-${Date.now()}-${Math.random().toString(36).slice(2, 8)}.db`;
}

// While an open is in progress, Android reports success for a second one, and never answers a
// close if the first one fails. Both calls therefore wait for this promise.
let pendingOpen: Promise<DatabaseConnection> | null = null;

export const nativeDatabase: DatabaseDriver = {
  open() {
    pendingOpen ??= openConnection().finally(() => {
      pendingOpen = null;
    });
    return pendingOpen;
  },

  async archive() {
    await Promise.allSettled([pendingOpen]);
    await callLibrary((onSuccess, onError) => {
      SQLite.renameDatabase(FILE_NAME, createArchiveName(), onSuccess, onError);
    });
  },
};
