import { createMemoryDatabase } from '../../test/fakeServices';
import type { MemoryDatabase } from '../../test/memoryDatabase';
import { NewerSchemaError } from './failures';
import { migrateDatabase } from './migrate';

const FIRST = ['CREATE TABLE first (id)'];
const SECOND = ['CREATE TABLE second (id)'];

let database: MemoryDatabase;

beforeEach(async () => {
  database = await createMemoryDatabase();
});

function readSchema() {
  return {
    version: database.runSql<{ user_version: number }>('PRAGMA user_version')[0].user_version,
    tables: database
      .runSql<{ name: string }>('SELECT name FROM sqlite_master')
      .map(row => row.name),
  };
}

it('applies every migration to an empty database', async () => {
  await migrateDatabase(database, [FIRST, SECOND]);

  expect(readSchema()).toEqual({ version: 2, tables: ['first', 'second'] });
});

it('applies only the missing migrations', async () => {
  await migrateDatabase(database, [FIRST]);

  await migrateDatabase(database, [FIRST, SECOND]);

  expect(readSchema()).toEqual({ version: 2, tables: ['first', 'second'] });
});

it('writes nothing to a current database', async () => {
  database.runSql('PRAGMA user_version = 1');

  await migrateDatabase(database, [FIRST]);

  expect(database.transactions).toEqual([]);
});

it('rolls back a failed migration and keeps the earlier ones', async () => {
  const migration = migrateDatabase(database, [FIRST, [...SECOND, 'DROP TABLE absent']]);

  await expect(migration).rejects.toThrow('no such table');
  expect(readSchema()).toEqual({ version: 1, tables: ['first'] });
});

it('leaves a database with a newer schema unchanged', async () => {
  database.runSql('PRAGMA user_version = 2');
  const file = database.exportFile();

  await expect(migrateDatabase(database, [FIRST])).rejects.toThrow(NewerSchemaError);
  expect(database.exportFile()).toEqual(file);
});
