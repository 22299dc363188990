import { createMemoryDatabase } from '../../test/fakeServices';
import type { MemoryDatabase } from '../../test/memoryDatabase';
import { runUntilSettled } from '../../test/startStores';
import { createDatabase, type Database, type Query } from './database';
import { migrateDatabase } from './migrate';

const INCREMENT = { sql: 'UPDATE counter SET count = count + 1' };
const SELECT_COUNT = { sql: 'SELECT count FROM counter' };

let connection: MemoryDatabase;
let database: Database;
let listeners: { onCorruption: jest.Mock; onRefreshFailure: jest.Mock };
let publishedCounts: number[];

beforeEach(async () => {
  connection = await createMemoryDatabase();
  jest.useFakeTimers();
  await migrateDatabase(connection);
  connection.transactions.length = 0;
  listeners = { onCorruption: jest.fn(), onRefreshFailure: jest.fn() };
  database = createDatabase(connection, listeners);
  publishedCounts = [];
});

async function publishCount(query: Query) {
  const [row] = await query<{ count: number }>(SELECT_COUNT);
  publishedCounts.push(row.count);
}

function incrementCount() {
  return database.write([INCREMENT], publishCount);
}

function getStoredCount() {
  return connection.runSql<{ count: number }>(SELECT_COUNT.sql)[0].count;
}

describe('queue', () => {
  it('starts a write without waiting for a timer', async () => {
    expect(await incrementCount()).toBe('saved');
    expect(connection.transactions).toHaveLength(1);
  });

  it('publishes a count only after its commit', async () => {
    connection.writeDelayMs = 100;
    incrementCount();

    await jest.advanceTimersByTimeAsync(99);
    expect(publishedCounts).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(publishedCounts).toEqual([1]);
  });

  it('coalesces the writes that arrive during a write into one transaction', async () => {
    connection.writeDelayMs = 100;
    incrementCount();
    await jest.advanceTimersByTimeAsync(10);

    await runUntilSettled(Promise.all([incrementCount(), incrementCount(), incrementCount()]));

    expect(connection.transactions).toHaveLength(2);
    expect(publishedCounts).toEqual([1, 4]);
  });

  it('runs a read after the writes that were requested before it', async () => {
    connection.writeDelayMs = 100;
    incrementCount();

    const rows = await runUntilSettled(database.read(query => query(SELECT_COUNT)));

    expect(rows).toEqual([{ count: 1 }]);
  });

  it('measures the timeout from the start of execution, not from the request', async () => {
    connection.writeDelayMs = 3000;
    incrementCount();
    await jest.advanceTimersByTimeAsync(1);

    expect(await runUntilSettled(incrementCount())).toBe('saved');
    expect(connection.transactions).toHaveLength(2);
  });

  it('retains only the last 20 operation IDs', async () => {
    for (let index = 0; index < 25; index += 1) {
      await incrementCount();
    }

    expect(connection.runSql('SELECT id FROM applied_operations')).toHaveLength(20);
  });
});

describe('failed write', () => {
  it('is saved by the retry', async () => {
    connection.writeFaults = ['error'];

    expect(await incrementCount()).toBe('saved');
    expect(getStoredCount()).toBe(1);
  });

  it('is retried only once', async () => {
    connection.persistentWriteFault = 'error';

    expect(await incrementCount()).toBe('unknown');
    expect(connection.transactions).toHaveLength(2);
  });

  it('rolls back its earlier statements', async () => {
    await database.write([INCREMENT, { sql: 'UPDATE counter SET target = 0' }]);

    expect(getStoredCount()).toBe(0);
  });

  it('reports a full disk', async () => {
    connection.persistentWriteFault = 'diskFull';

    expect(await incrementCount()).toBe('diskFull');
  });

  it('does not fail the write that waits behind it', async () => {
    connection.writeFaults = ['noResponse', 'noResponse'];
    const firstWrite = incrementCount();
    await jest.advanceTimersByTimeAsync(0);

    const results = await runUntilSettled(Promise.all([firstWrite, incrementCount()]));

    expect(results).toEqual(['unknown', 'saved']);
    expect(publishedCounts).toEqual([0, 1]);
  });
});

describe('write without a response', () => {
  it('is retried after 4 seconds', async () => {
    connection.writeFaults = ['noResponse'];
    incrementCount();

    await jest.advanceTimersByTimeAsync(3999);
    expect(getStoredCount()).toBe(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(getStoredCount()).toBe(1);
  });

  it.each([
    [['lostResponse']],
    [['lostResponse', 'error']],
    [['lostResponse', 'noResponse']],
    [['error', 'lostResponse']],
  ] as const)('is saved exactly once after the faults %j', async faults => {
    connection.writeFaults = [...faults];

    expect(await runUntilSettled(incrementCount())).toBe('saved');
    expect(getStoredCount()).toBe(1);
  });

  it('is not applied again when the first attempt runs after its retry', async () => {
    connection.writeDelayMs = 5000;
    incrementCount();
    await jest.advanceTimersByTimeAsync(0);
    connection.writeDelayMs = 0;

    await jest.runAllTimersAsync();

    expect(getStoredCount()).toBe(1);
  });

  it('publishes a commit that arrives after the failure was reported', async () => {
    connection.writeDelayMs = 10_000;
    expect(await runUntilSettled(incrementCount())).toBe('unknown');

    await jest.runAllTimersAsync();

    expect(publishedCounts.at(-1)).toBe(1);
  });
});

describe('failed read', () => {
  it('rejects after the timeout if it has no response', async () => {
    connection.query = () => new Promise(() => {});

    await expect(runUntilSettled(database.read(publishCount))).rejects.toThrow('4000 ms');
  });

  it('does not change the result of the write that it follows', async () => {
    connection.readError = new Error('disk I/O error');

    expect(await incrementCount()).toBe('saved');
    expect(listeners.onRefreshFailure).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['database disk image is malformed', 1],
    ['file is encrypted or is not a database', 1],
    ['database is locked', 0],
  ])('with "%s" reports corruption %i times', async (message, callCount) => {
    connection.readError = new Error(message);

    await expect(database.read(publishCount)).rejects.toThrow(message);
    expect(listeners.onCorruption).toHaveBeenCalledTimes(callCount);
  });
});
