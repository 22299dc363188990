import fc from 'fast-check';

import { startStores } from '../startStores';
import { Simulation } from './simulation';
import { stepArbitrary, STEPS } from './steps';

function assertCounterMatches({ counterModel, stores }: Simulation) {
  const expected = { ...counterModel };

  expect(stores.memoryDatabase.runSql('SELECT count, rounds, target FROM counter')).toEqual([
    expected,
  ]);
  expect(stores.counterStore.getState()).toMatchObject(expected);
}

function assertItemCountsMatch({ recitation, recitationModel, stores }: Simulation) {
  const { date, session, version } = recitation.key;
  const rows = stores.memoryDatabase.runSql<{ item_id: string; count: number }>(
    'SELECT item_id, count FROM item_progress WHERE date = ? AND session = ? AND version = ?',
    [date, session, version],
  );
  const storedCounts = Object.fromEntries(rows.map(row => [row.item_id, row.count]));

  expect(recitation.items.map(item => storedCounts[item.id] ?? 0)).toEqual(recitationModel.counts);
  expect(recitation.countStore.getState().counts).toEqual(storedCounts);
}

function assertCompletionsMatch({ recitationModel, stores }: Simulation) {
  const rows = stores.memoryDatabase.runSql<Record<string, string>>(
    'SELECT * FROM session_completions',
  );

  expect(rows.map(row => [`${row.date} ${row.session}`, row.version]).sort()).toEqual(
    [...recitationModel.completions].sort(),
  );
}

/** A second unlock would change `unlocked_at`, because the clock advances at every step. */
function assertUnlocksAreKept(simulation: Simulation) {
  const rows = simulation.stores.memoryDatabase.runSql<object>(
    'SELECT * FROM unlocked_achievements',
  );

  expect(rows).toEqual(expect.arrayContaining(simulation.unlockedRows));
  expect(rows.length > 0).toBe(simulation.recitationModel.completions.size > 0);
  simulation.unlockedRows = rows;
}

it('keeps the displayed, stored and expected state equal after every random step', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), async steps => {
      const simulation = new Simulation(await startStores());
      await simulation.openReader();

      for (const [name, parameters] of steps) {
        const { clock } = simulation.stores.services;
        clock.setNow(clock.getNow().getTime() + 1);
        await STEPS[name](simulation, parameters);

        assertCounterMatches(simulation);
        assertItemCountsMatch(simulation);
        assertCompletionsMatch(simulation);
        assertUnlocksAreKept(simulation);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
