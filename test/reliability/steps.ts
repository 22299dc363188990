import fc from 'fast-check';

import { resumeApp, runDeferredStartup } from '../../src/app/startApp';
import { SESSIONS, VERSIONS } from '../../src/data/types';
import { resetAllProgress } from '../../src/features/settings/resetAllProgress';
import { addDays } from '../../src/features/time/dates';
import { HOUR_MS } from '../../src/features/time/durations';
import type { WriteFault } from '../memoryDatabase';
import { changeTime, startStores } from '../startStores';
import { CounterModel, RecitationModel } from './referenceModel';
import type { Simulation } from './simulation';

const parametersArbitrary = fc.record({
  /** The faults of the first attempt and of the retry. */
  faults: fc.array(fc.constantFrom<WriteFault>('error', 'diskFull', 'noResponse', 'lostResponse'), {
    maxLength: 2,
  }),
  tapCount: fc.integer({ min: 1, max: 4 }),
  itemIndex: fc.nat(2),
  target: fc.option(fc.integer({ min: 1, max: 5 })),
  session: fc.constantFrom(...SESSIONS),
  version: fc.constantFrom(...VERSIONS),
  hourCount: fc.integer({ min: -30, max: 30 }),
});

type StepParameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = (simulation: Simulation, parameters: StepParameters) => Promise<void>;

export const STEPS = {
  tapCounter: (simulation, { faults, tapCount }) =>
    simulation.runChange(
      faults,
      () =>
        Promise.all(
          Array.from(
            { length: tapCount },
            simulation.stores.counterStore.getState().incrementCount,
          ),
        ),
      () => simulation.counterModel.addCount(tapCount),
    ),

  undoCounter: (simulation, { faults }) =>
    simulation.runChange(faults, simulation.stores.counterStore.getState().undoCount, () =>
      simulation.counterModel.undoCount(),
    ),

  resetCounter: (simulation, { faults }) =>
    simulation.runChange(faults, simulation.stores.counterStore.getState().resetCount, () =>
      simulation.counterModel.resetCount(),
    ),

  setTarget: (simulation, { faults, target }) =>
    simulation.runChange(
      faults,
      () => simulation.stores.counterStore.getState().setTarget(target),
      () => simulation.counterModel.setTarget(target),
    ),

  async tapWidget({ counterModel, stores }) {
    stores.memoryDatabase.runSql('UPDATE counter SET count = count + 1');
    counterModel.addCount(1);
    await resumeApp(stores);
  },

  tapItem(simulation, { faults, itemIndex, tapCount }) {
    const { items, readerStore } = simulation.recitation;
    const indexes = Array<number>(tapCount).fill(itemIndex);
    return simulation.runChange(
      faults,
      () => Promise.all(indexes.map(index => readerStore.getState().countItem(items[index]))),
      () => indexes.forEach(index => simulation.recitationModel.addCount(index, 1)),
    );
  },

  markAllItemsDone(simulation, { faults }) {
    const { items, readerStore } = simulation.recitation;
    return simulation.runChange(
      faults,
      () => Promise.all(items.map(readerStore.getState().markItemDone)),
      () => items.forEach((_, index) => simulation.recitationModel.addCount(index, Infinity)),
    );
  },

  undoItem: (simulation, { faults }) =>
    simulation.runChange(faults, simulation.recitation.readerStore.getState().undoLastCount, () =>
      simulation.recitationModel.undoCount(),
    ),

  resetItem(simulation, { faults, itemIndex }) {
    const { items, readerStore } = simulation.recitation;
    return simulation.runChange(
      faults,
      () => readerStore.getState().resetItem(items[itemIndex]),
      () => simulation.recitationModel.resetItem(itemIndex),
    );
  },

  resetSession: (simulation, { faults }) =>
    simulation.runChange(faults, simulation.recitation.readerStore.getState().resetSession, () =>
      simulation.recitationModel.resetSession(),
    ),

  switchRecitation(simulation, { session, version }) {
    simulation.stores.todayStore.getState().selectSession(session);
    simulation.stores.todayStore.getState().selectVersion(version);
    return simulation.openReader();
  },

  moveClock: ({ stores }, { hourCount }) =>
    changeTime(stores, stores.services.clock.getNow().getTime() + hourCount * HOUR_MS),

  async restartApp(simulation) {
    const { memoryDatabase, services } = simulation.stores;
    const now = services.clock.getNow().toISOString();
    simulation.stores = await startStores({ database: memoryDatabase, now });
    await runDeferredStartup(simulation.stores);
    simulation.recitationModel.deleteCountsBefore(
      addDays(simulation.stores.todayStore.getState().date, -1),
    );
    await simulation.openReader();
  },

  async resetAll(simulation, { faults }) {
    await simulation.runChange(
      faults,
      () => resetAllProgress(simulation.stores),
      () => {
        simulation.counterModel = new CounterModel();
        simulation.recitationModel = new RecitationModel();
        simulation.unlockedRows = [];
      },
    );
    await simulation.openReader();
  },
} satisfies Record<string, Step>;

const STEP_NAMES = Object.keys(STEPS) as (keyof typeof STEPS)[];

// Taps are weighted, so that counts accumulate between the resets.
const nameArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...STEP_NAMES), weight: 2 },
  { arbitrary: fc.constantFrom('tapItem', 'tapCounter'), weight: 1 },
);

export const stepArbitrary = fc.tuple(nameArbitrary, parametersArbitrary);
