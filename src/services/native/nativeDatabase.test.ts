import {
  type FakeSqliteNativeModule,
  installFakeSqliteNativeModule,
} from '../../../test/fakeSqliteNativeModule';
import type { DatabaseConnection } from '../../database/connection';
import { MIGRATIONS } from '../../database/migrations';
import { nativeDatabase } from './nativeDatabase';

const INCREMENT = { sql: 'UPDATE counter SET count = count + 1' };
const INSERT_SETTING = { sql: "INSERT INTO settings VALUES ('language', 'ms')" };
const CORRUPT_CONTENTS = new Uint8Array(4096).fill(7);

let fake: FakeSqliteNativeModule;

beforeEach(async () => {
  fake = await installFakeSqliteNativeModule();
});

afterEach(() => nativeDatabase.archive());

async function openMigratedDatabase() {
  const connection = await nativeDatabase.open();
  await connection.executeBatch(
    [...MIGRATIONS.flat(), 'PRAGMA user_version = 7'].map(sql => ({ sql })),
  );
  return connection;
}

async function readCount(connection: DatabaseConnection) {
  const [row] = await connection.query<{ count: number }>({ sql: 'SELECT count FROM counter' });
  return row?.count;
}

function getArchiveNames() {
  return [...fake.files.keys()].filter(name => name.startsWith('teduh-archive-'));
}

describe('SQL', () => {
  let connection: DatabaseConnection;

  beforeEach(async () => {
    connection = await openMigratedDatabase();
  });

  it('sets user_version in a batch', async () => {
    expect(await connection.query({ sql: 'PRAGMA user_version' })).toEqual([{ user_version: 7 }]);
  });

  it('returns the result of quick_check', async () => {
    expect(await connection.query({ sql: 'PRAGMA quick_check' })).toEqual([{ quick_check: 'ok' }]);
  });

  it('creates the triggers of the migrations', async () => {
    await connection.executeBatch([{ sql: 'UPDATE counter SET target = 3, count = 7' }]);

    expect(await connection.query({ sql: 'SELECT count, rounds FROM counter' })).toEqual([
      { count: 1, rounds: 2 },
    ]);
  });

  it('returns an empty array when no row matches', async () => {
    expect(await connection.query({ sql: 'SELECT * FROM settings' })).toEqual([]);
  });

  it('binds a repeated numbered parameter in INSERT ... SELECT', async () => {
    await connection.executeBatch([
      { sql: 'INSERT OR REPLACE INTO settings SELECT ?1, ?1 || ?2', params: ['size', 28] },
    ]);

    expect(await connection.query({ sql: 'SELECT * FROM settings' })).toEqual([
      { key: 'size', value: 'size28' },
    ]);
  });

  it('preserves epoch milliseconds and NULL', async () => {
    await connection.executeBatch([
      {
        sql: 'INSERT INTO prayer_times (date, fajr, dhuhr) VALUES (?, ?, ?)',
        params: ['2027-01-10', null, 1799558520123],
      },
    ]);

    expect(
      await connection.query({
        sql: 'SELECT fajr, dhuhr FROM prayer_times WHERE dhuhr = ?',
        params: [1799558520123],
      }),
    ).toEqual([{ fajr: null, dhuhr: 1799558520123 }]);
  });

  it('preserves the precision of coordinates', async () => {
    await connection.executeBatch([
      {
        sql: "INSERT INTO prayer_location VALUES (1, 'Kuala Lumpur', ?, ?, 'device', 'jakim', NULL)",
        params: [3.139003123456789, 101.68685512345678],
      },
    ]);

    expect(
      await connection.query({ sql: 'SELECT latitude, longitude FROM prayer_location' }),
    ).toEqual([{ latitude: 3.139003123456789, longitude: 101.68685512345678 }]);
  });

  it('sends a whole transaction in one native call', async () => {
    fake.batches.length = 0;

    await connection.executeBatch([INCREMENT]);

    expect(fake.batches).toEqual([['SELECT 1', 'BEGIN', INCREMENT.sql, 'COMMIT']]);
  });

  it('rolls back a batch that violates a constraint', async () => {
    const batch = connection.executeBatch([INCREMENT, { sql: 'UPDATE counter SET target = 0' }]);

    await expect(batch).rejects.toThrow('CHECK constraint failed');
    expect(await readCount(connection)).toBe(0);
  });

  it('rolls back the schema and user_version of a failed migration', async () => {
    const batch = connection.executeBatch(
      ['DROP TABLE counter', 'PRAGMA user_version = 8', 'DROP TABLE missing'].map(sql => ({ sql })),
    );

    await expect(batch).rejects.toThrow('no such table: missing');
    expect(await readCount(connection)).toBe(0);
    expect(await connection.query({ sql: 'PRAGMA user_version' })).toEqual([{ user_version: 7 }]);
  });

  it('rejects an invalid query', async () => {
    await expect(connection.query({ sql: 'SELECT * FROM missing' })).rejects.toThrow(
      'no such table: missing',
    );
  });

  it('runs a queued query after the native call of another query fails', async () => {
    fake.failNextCall('backgroundExecuteSqlBatch', 'database has been closed');

    const results = await Promise.allSettled([readCount(connection), readCount(connection)]);

    expect(results).toEqual([
      { status: 'rejected', reason: new Error('database has been closed') },
      { status: 'fulfilled', value: 0 },
    ]);
  });

  it('recovers on the retry when a failed ROLLBACK left the transaction open', async () => {
    fake.failNextStatement({ pattern: /^COMMIT/, message: 'disk I/O error' });
    fake.failNextStatement({ pattern: /ROLLBACK/, message: 'disk I/O error' });
    await expect(connection.executeBatch([INCREMENT])).rejects.toThrow('disk I/O error');

    await expect(connection.executeBatch([INCREMENT])).rejects.toThrow('within a transaction');
    await connection.executeBatch([INCREMENT]);

    expect(await readCount(connection)).toBe(1);
  });
});

describe.each([
  { stage: 'BEGIN', pattern: /^BEGIN/, message: 'database is locked' },
  { stage: 'a statement', pattern: /^INSERT/, message: 'disk I/O error' },
  { stage: 'a statement', pattern: /^INSERT/, message: 'disk is full', rollsBack: true },
  { stage: 'COMMIT', pattern: /^COMMIT/, message: 'database is locked' },
  { stage: 'COMMIT', pattern: /^COMMIT/, message: 'disk is full', rollsBack: true },
  { stage: 'the native call', pattern: null, message: 'database not open' },
])('when $stage fails with "$message"', ({ pattern, message, rollsBack }) => {
  let connection: DatabaseConnection;
  let batchError: unknown;

  beforeEach(async () => {
    connection = await openMigratedDatabase();
    if (pattern) {
      fake.failNextStatement({ pattern, message, rollsBack });
    } else {
      fake.failNextCall('backgroundExecuteSqlBatch', message);
    }
    batchError = await connection
      .executeBatch([INCREMENT, INSERT_SETTING, INCREMENT])
      .catch(error => error);
  });

  it('rejects with the native message', () => {
    expect(batchError).toEqual(new Error(message));
  });

  it('applies no statement', async () => {
    expect(await readCount(connection)).toBe(0);
  });

  it('leaves no transaction open', () => {
    expect(fake.isInTransaction()).toBe(false);
  });

  it('commits the next batch', async () => {
    await connection.executeBatch([INCREMENT]);

    expect(await readCount(connection)).toBe(1);
  });
});

describe('open', () => {
  it('succeeds after a failed open', async () => {
    fake.failNextCall('open', 'database is locked');
    await expect(nativeDatabase.open()).rejects.toThrow('Could not open database');

    expect(await readCount(await openMigratedDatabase())).toBe(0);
  });

  it('returns a connection to the same data after a successful open', async () => {
    await (await openMigratedDatabase()).executeBatch([INCREMENT]);

    expect(await readCount(await nativeDatabase.open())).toBe(1);
  });

  it('rejects every concurrent call when the open fails', async () => {
    fake.failNextCall('open', 'database is locked');

    const results = await Promise.allSettled([nativeDatabase.open(), nativeDatabase.open()]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  });

  it('rejects a corrupt file and keeps it', async () => {
    fake.files.set('teduh.db', CORRUPT_CONTENTS);

    await expect(nativeDatabase.open()).rejects.toThrow('Could not open database');
    expect([...fake.files]).toEqual([['teduh.db', CORRUPT_CONTENTS]]);
  });
});

describe('archive', () => {
  it('keeps the data of an open database', async () => {
    await (await openMigratedDatabase()).executeBatch([INCREMENT]);

    await nativeDatabase.archive();

    expect(
      getArchiveNames().map(name => fake.queryFile(name, 'SELECT count FROM counter')),
    ).toEqual([[[1]]]);
  });

  it('makes the next open create an empty database', async () => {
    await openMigratedDatabase();

    await nativeDatabase.archive();

    const connection = await nativeDatabase.open();
    expect(await connection.query({ sql: 'SELECT name FROM sqlite_master' })).toEqual([]);
  });

  it('renames a file that cannot be opened, with its journal', async () => {
    const journalContents = new Uint8Array([1, 2, 3]);
    fake.files.set('teduh.db', CORRUPT_CONTENTS).set('teduh.db-journal', journalContents);
    await expect(nativeDatabase.open()).rejects.toThrow('Could not open database');

    await nativeDatabase.archive();

    const archiveName = getArchiveNames().find(name => name.endsWith('.db'));
    expect(Object.fromEntries(fake.files)).toEqual({
      [`${archiveName}`]: CORRUPT_CONTENTS,
      [`${archiveName}-journal`]: journalContents,
    });
  });

  it('renames the file when close fails because it is not open, as on iOS', async () => {
    fake.files.set('teduh.db', CORRUPT_CONTENTS);
    fake.failNextCall('close', 'Specified db was not open');

    await nativeDatabase.archive();

    expect(getArchiveNames()).toHaveLength(1);
  });

  it('keeps an earlier archive', async () => {
    await nativeDatabase.open();
    await nativeDatabase.archive();
    await nativeDatabase.open();

    await nativeDatabase.archive();

    expect(getArchiveNames()).toHaveLength(2);
  });

  it('rejects and leaves the database usable when the rename fails', async () => {
    await (await openMigratedDatabase()).executeBatch([INCREMENT]);
    fake.failNextCall('renameDatabase', 'cannot rename teduh.db');

    await expect(nativeDatabase.archive()).rejects.toThrow('cannot rename teduh.db');
    expect(await readCount(await nativeDatabase.open())).toBe(1);
  });

  it('rejects a queued batch', async () => {
    const connection = await openMigratedDatabase();

    const [result] = await Promise.allSettled([
      connection.executeBatch([INCREMENT]),
      nativeDatabase.archive(),
    ]);

    expect(result).toEqual({ status: 'rejected', reason: new Error('Invalid database handle') });
  });

  it('rejects a batch on the closed connection', async () => {
    const connection = await openMigratedDatabase();

    await nativeDatabase.archive();

    await expect(connection.executeBatch([INCREMENT])).rejects.toThrow('database not open');
  });
});
