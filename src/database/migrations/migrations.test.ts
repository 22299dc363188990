import fs from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';

import { createMemoryDatabase } from '../../../test/fakeServices';
import type { MemoryDatabase } from '../../../test/memoryDatabase';
import { startStores, type TestStores } from '../../../test/startStores';
import { loadAchievements, loadMonthHistory } from '../../features/history/historyQueries';
import { loadRecitation } from '../../features/recitation/recitation';
import { migrateDatabase } from '../migrate';
import { MIGRATIONS } from '.';

const sqlJsLoad = initSqlJs();

async function loadFixture(version: number) {
  const fixturePath = path.join(__dirname, `../../../test/fixtures/schema-v${version}.sql`);
  const database = new (await sqlJsLoad).Database();
  database.exec(fs.readFileSync(fixturePath, 'utf8'));
  return createMemoryDatabase(database.export());
}

function readSchema(database: MemoryDatabase) {
  return database
    .runSql<{ sql: string }>('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name')
    .map(({ sql }) => sql.replace(/\s+/g, ' '));
}

function countRowsByTable(database: MemoryDatabase) {
  const tables = database.runSql<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.runSql(`SELECT * FROM ${name}`).length]),
  );
}

describe.each(MIGRATIONS.map((_, index) => index + 1))('the version %i fixture', version => {
  it('has rows in every table', async () => {
    expect(Object.values(countRowsByTable(await loadFixture(version)))).not.toContain(0);
  });

  it('upgrades to the schema of a new database', async () => {
    const upgradedDatabase = await loadFixture(version);
    const newDatabase = await createMemoryDatabase();

    await migrateDatabase(upgradedDatabase);
    await migrateDatabase(newDatabase);

    expect(readSchema(upgradedDatabase)).toEqual(readSchema(newDatabase));
  });
});

describe('the app on the version 1 fixture', () => {
  let stores: TestStores;

  beforeEach(async () => {
    stores = await startStores({ database: await loadFixture(1) });
  });

  it('keeps every row', async () => {
    expect(countRowsByTable(stores.memoryDatabase)).toMatchObject(
      countRowsByTable(await loadFixture(1)),
    );
  });

  it('reads the settings', () => {
    expect(stores.settingsStore.getState()).toMatchObject({
      lang: 'ms',
      translit: false,
      arabicSize: 36,
      theme: 'dark',
      defaultVersion: 'full',
      vibrate: false,
      morningStart: '04:30',
      eveningStart: '16:15',
    });
  });

  it('reads the counter', () => {
    expect(stores.counterStore.getState()).toMatchObject({
      count: 17,
      target: 33,
      rounds: 2,
      vibrate: false,
      widgetVibrate: true,
    });
  });

  it('reads the item counts', async () => {
    const { countStore } = await loadRecitation(stores, stores.todayStore.getState());

    expect(countStore.getState().counts).toEqual({ 'morning-first': 1, 'morning-second': 2 });
  });

  it('reads the streak', () => {
    expect(stores.todayStore.getState().summary.streak).toBe(2);
  });

  it('reads the completions', async () => {
    const { completions } = await loadMonthHistory(stores.database, '2027-01');

    expect(completions.map(completion => Object.values(completion).join(' '))).toEqual([
      '2027-01-08 morning short 2027-01-07T22:40:00.000Z',
      '2027-01-08 evening full 2027-01-08T11:05:00.000Z',
      '2027-01-09 morning short 2027-01-08T22:45:00.000Z',
      '2027-01-09 evening short 2027-01-09T11:10:00.000Z',
    ]);
  });

  it('reads the achievements', async () => {
    const statuses = await loadAchievements(stores.database, '2027-01-10');

    expect(statuses.filter(status => status.unlockedAt)).toMatchObject([
      { achievement: { id: 'first-session' }, unlockedAt: '2027-01-07T22:40:00.000Z' },
      { achievement: { id: 'both-sessions' }, unlockedAt: '2027-01-08T11:05:00.000Z' },
    ]);
  });

  it('reads the prayer setup', () => {
    expect(stores.prayerStore.getState()).toMatchObject({
      location: {
        name: 'Kuala Lumpur',
        coordinates: { latitude: 3.139, longitude: 101.687 },
        source: 'device',
        method: 'jakim',
        zone: 'WLY01',
      },
      suggestedLocation: { name: 'London', method: 'muslimWorldLeague', zone: null },
      preferences: {
        asrRule: 'hanafi',
        adjustments: { fajr: 1, dhuhr: 2, asr: 3, maghrib: -4, isha: -5 },
      },
    });
  });

  it('saves a tap', async () => {
    await stores.counterStore.getState().incrementCount();

    expect(stores.counterStore.getState().count).toBe(18);
  });
});
