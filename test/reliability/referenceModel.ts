import type { ContentItem, Version } from '../../src/data/types';
import type { RecitationKey } from '../../src/features/recitation/sessionDay';

/** The specification's counter rules, without SQL. */
export class CounterModel {
  count = 0;
  rounds = 0;
  target: number | null = null;

  addCount(tapCount: number): void {
    this.count += tapCount;
    while (this.target !== null && this.count >= this.target) {
      this.count -= this.target;
      this.rounds += 1;
    }
  }

  undoCount(): void {
    if (this.count > 0) {
      this.count -= 1;
    } else if (this.target !== null && this.rounds > 0) {
      this.count = this.target - 1;
      this.rounds -= 1;
    }
  }

  setTarget(target: number | null): void {
    this.target = target;
    this.addCount(0);
  }

  resetCount(): void {
    this.count = 0;
    this.rounds = 0;
  }
}

/** The specification's recitation rules, without SQL. Items are identified by their index. */
export class RecitationModel {
  /** The version of each completion, by `date session`. */
  readonly completions = new Map<string, Version>();
  /** The counts of the open recitation. */
  counts: number[] = [];

  private readonly countsByKey = new Map<string, number[]>();
  private key!: RecitationKey;
  private targets: number[] = [];
  private undoEntries: { index: number; delta: number }[] = [];

  openRecitation(key: RecitationKey, items: ContentItem[]): void {
    const keyText = `${key.date} ${key.session} ${key.version}`;
    this.key = key;
    this.targets = items.map(item => item.target);
    this.counts = this.countsByKey.get(keyText) ?? items.map(() => 0);
    this.countsByKey.set(keyText, this.counts);
    this.undoEntries = [];
  }

  /** Adds 1 to the item, or all that it lacks if `delta` is `Infinity`. */
  addCount(index: number, delta: number): void {
    const clampedDelta = Math.min(delta, this.targets[index] - this.counts[index]);
    if (clampedDelta === 0) {
      return;
    }
    this.counts[index] += clampedDelta;
    this.undoEntries.push({ index, delta: clampedDelta });

    const sessionText = `${this.key.date} ${this.key.session}`;
    const isComplete = this.targets.every((target, other) => this.counts[other] === target);
    if (isComplete && !this.completions.has(sessionText)) {
      this.completions.set(sessionText, this.key.version);
    }
  }

  undoCount(): void {
    const entry = this.undoEntries.pop();
    if (entry) {
      this.counts[entry.index] -= entry.delta;
    }
  }

  resetItem(index: number): void {
    this.counts[index] = 0;
    this.undoEntries = this.undoEntries.filter(entry => entry.index !== index);
  }

  resetSession(): void {
    this.counts.fill(0);
    this.undoEntries = [];
  }

  deleteCountsBefore(date: string): void {
    [...this.countsByKey.keys()]
      .filter(keyText => keyText < date)
      .forEach(keyText => this.countsByKey.delete(keyText));
  }
}
