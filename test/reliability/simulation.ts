import { loadRecitation, type Recitation } from '../../src/features/recitation/recitation';
import type { WriteFault } from '../memoryDatabase';
import { runUntilSettled, type TestStores } from '../startStores';
import { CounterModel, RecitationModel } from './referenceModel';

/** The app's stores beside the reference models. Every step changes both. */
export class Simulation {
  counterModel = new CounterModel();
  recitationModel = new RecitationModel();
  recitation!: Recitation;
  /** The achievement rows after the previous step. */
  unlockedRows: object[] = [];

  constructor(public stores: TestStores) {}

  /** Opens the session and the version that Home shows. */
  async openReader(): Promise<void> {
    const { date, session, version } = this.stores.todayStore.getState();
    this.recitation = await loadRecitation(this.stores, { date, session, version });
    this.recitationModel.openRecitation(this.recitation.key, this.recitation.items);
  }

  /** Calls `updateModel` if the app acknowledged the change, that is, showed no failure notice. */
  async runChange(
    faults: WriteFault[],
    changeApp: () => Promise<unknown>,
    updateModel: () => void,
  ): Promise<void> {
    const { memoryDatabase, noticeStore } = this.stores;
    noticeStore.setState({ notice: null });
    memoryDatabase.writeFaults = [...faults];
    await runUntilSettled(changeApp());
    memoryDatabase.writeFaults = [];

    if (noticeStore.getState().notice?.message.endsWith('NotSaved')) {
      // The retry covers a single fault.
      expect(faults).toHaveLength(2);
    } else {
      updateModel();
    }
    // Ends the suspension that follows a target tap.
    await jest.runAllTimersAsync();
  }
}
