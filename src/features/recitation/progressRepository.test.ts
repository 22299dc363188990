import { completeSession } from '../../../test/completeSessions';
import { MORNING, startStores } from '../../../test/startStores';
import { runDeferredStartup } from '../../app/startApp';

async function startAfterThreeDays(now: string) {
  const stores = await startStores({ now });
  for (const date of ['2027-01-08', '2027-01-09', '2027-01-10']) {
    await completeSession(stores, { ...MORNING, date });
  }
  await runDeferredStartup(stores);
  return stores.memoryDatabase;
}

it.each(['2027-01-10T07:00', '2027-01-11T01:00'])(
  'deletes progress before the previous session date on a start at %s',
  async now => {
    const database = await startAfterThreeDays(now);

    expect(database.runSql('SELECT DISTINCT date FROM item_progress')).toEqual([
      { date: '2027-01-09' },
      { date: '2027-01-10' },
    ]);
  },
);

it('keeps the completions of deleted progress', async () => {
  const database = await startAfterThreeDays('2027-06-01T07:00');

  expect(database.runSql('SELECT date FROM session_completions')).toHaveLength(3);
});
