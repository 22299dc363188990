import { SESSIONS } from '../../../src/data/types';
import type { Statement } from '../../../src/database/connection';
import type { Query } from '../../../src/database/database';
import * as counter from '../../../src/features/counter/counterRepository';
import * as history from '../../../src/features/history/historyRepository';
import * as prayer from '../../../src/features/prayerTimes/prayerRepository';
import type { PrayerSetup } from '../../../src/features/prayerTimes/prayerSetup';
import { NO_ADJUSTMENTS } from '../../../src/features/prayerTimes/types';
import * as progress from '../../../src/features/recitation/progressRepository';
import type { RecitationKey } from '../../../src/features/recitation/sessionDay';
import * as settings from '../../../src/features/settings/settingsRepository';
import { smallContent } from '../../../test/smallContent';

/** One call of a repository function. */
export interface Step {
  repositoryFunction: { name: string };
  /** Resolves to the statements to commit, which are none for a read. */
  run(query: Query): Promise<Statement[]>;
}

function createRead<Args extends unknown[]>(
  read: (query: Query, ...args: Args) => Promise<unknown>,
  ...args: Args
): Step {
  return { repositoryFunction: read, run: query => read(query, ...args).then(() => []) };
}

function createWrite<Args extends unknown[]>(
  build: (...args: Args) => Statement | Statement[],
  ...args: Args
): Step {
  return { repositoryFunction: build, run: async () => [build(...args)].flat() };
}

const NOW = new Date('2027-01-10T12:00Z');
const KEY: RecitationKey = { date: '2027-01-10', session: 'morning', version: 'short' };
const ITEM = smallContent.getLitany().find(item => item.target === 3)!;

// The last date joins two streak ranges into one of seven days.
const COMPLETED_DATES = ['04', '05', '06', '08', '09', '10', '07'].map(day => `2027-01-${day}`);

const PRAYER_SETUP: PrayerSetup = {
  location: {
    name: "St John's",
    coordinates: { latitude: 47.565, longitude: -52.709 },
    source: 'device',
    method: 'northAmerica',
    zone: null,
  },
  suggestedLocation: null,
  preferences: { asrRule: 'hanafi', adjustments: { ...NO_ADJUSTMENTS, fajr: -2 } },
};

const PRAYER_ROW = {
  date: '2027-01-09',
  fajr: null,
  dhuhr: 1_799_509_080_000,
  asr: null,
  maghrib: null,
  isha: null,
};

const counterSteps = [
  createWrite(counter.buildIncrement, NOW),
  createWrite(counter.buildTargetUpdate, NOW, 2),
  createWrite(counter.buildIncrement, NOW),
  createWrite(counter.buildDecrement, NOW),
  createWrite(counter.buildVibrationUpdate, NOW, 'vibrate', false),
  createWrite(counter.buildVibrationUpdate, NOW, 'widgetVibrate', false),
  createRead(counter.readCounter),
  createWrite(counter.buildCounterReset, NOW),
  createWrite(counter.buildTargetUpdate, NOW, null),
];

const recitationSteps = [
  createWrite(progress.buildCountChange, KEY, ITEM, -1),
  createWrite(progress.buildCountChange, KEY, ITEM, 1),
  createWrite(progress.buildCompletionInsert, KEY, [ITEM], NOW),
  createWrite(history.buildAchievementUnlock, KEY, NOW),
  createRead(progress.readCounts, KEY),
  ...COMPLETED_DATES.flatMap(date =>
    SESSIONS.flatMap(session => [
      createWrite(progress.buildCountChange, { ...KEY, date, session }, ITEM, 4),
      createWrite(progress.buildCompletionInsert, { ...KEY, date, session }, [ITEM], NOW),
    ]),
  ),
  createWrite(progress.buildCompletionInsert, KEY, [ITEM], NOW),
  createWrite(history.buildAchievementUnlock, KEY, NOW),
  createWrite(history.buildAchievementUnlock, KEY, NOW),
  createRead(history.readMetrics, '2027-01-10'),
  createRead(history.readMetrics, '2027-01-12'),
  createRead(history.readUnlockTimes),
  createRead(history.readCompletions, '2027-01-05', '2027-01-09'),
  createWrite(progress.buildSessionReset, KEY),
  createWrite(progress.buildProgressDeleteBefore, '2027-01-09'),
  createWrite(progress.buildProgressReset),
  createWrite(history.buildHistoryReset),
];

const settingsSteps = [
  createWrite(settings.buildSettingsUpdate, { lang: 'ms', arabicSize: 36 }),
  createWrite(settings.buildSettingsUpdate, { lang: 'en' }),
  createRead(settings.readStoredSettings),
];

const prayerSteps = [
  createWrite(prayer.buildSetupReplacement, PRAYER_SETUP, [PRAYER_ROW]),
  createRead(prayer.readPrayerSetup),
  createWrite(prayer.buildCacheExtension, ['2027-01-10'], [{ ...PRAYER_ROW, date: '2027-01-10' }]),
  createRead(prayer.readCachedDates),
  createWrite(
    prayer.buildSetupReplacement,
    {
      ...PRAYER_SETUP,
      location: null,
      suggestedLocation: { ...PRAYER_SETUP.location!, source: 'manual' },
    },
    [],
  ),
];

// The counter is first, because its `updated_at` differs between the engines until it is written.
export const SCENARIO: Step[] = [
  ...counterSteps,
  ...recitationSteps,
  ...settingsSteps,
  ...prayerSteps,
];
