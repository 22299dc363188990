// The part of the library that `nativeDatabase` uses, with the changes from `patches/`.
declare module 'react-native-sqlite-storage' {
  type Parameter = string | number | null;

  /** On iOS, a SQLite failure is a plain object and not an `Error`. */
  export interface SQLiteError {
    message: string;
  }

  export type ErrorCallback = (error: SQLiteError | string) => void;

  export interface Transaction {
    executeSql<Row>(
      sql: string,
      params: Parameter[],
      onSuccess: (transaction: Transaction, result: { rows: { raw(): Row[] } }) => void,
    ): void;
  }

  export interface SQLiteDatabase {
    readTransaction(
      addStatements: (transaction: Transaction) => void,
      onError: ErrorCallback,
    ): void;
    sqlBatch(
      statements: [sql: string, params: Parameter[]][],
      onSuccess: () => void,
      onError: ErrorCallback,
    ): void;
  }

  const SQLite: {
    openDatabase(
      options: { name: string; location: 'default' },
      onSuccess: (database: SQLiteDatabase) => void,
      onError: ErrorCallback,
    ): void;
    /** Closes `name` if it is open, then renames it and its journal files. Never overwrites. */
    renameDatabase(
      name: string,
      newName: string,
      onSuccess: () => void,
      onError: ErrorCallback,
    ): void;
  };
  export default SQLite;
}
