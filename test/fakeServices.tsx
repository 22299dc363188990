import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import initSqlJs from 'sql.js';

import { fromTimeOfDay } from '../src/features/time/dates';
import type { LocationResult } from '../src/services/location';
import type { Services, TimePickerProps } from '../src/services/types';
import { MemoryDatabase } from './memoryDatabase';
import { smallContent } from './smallContent';

const sqlJsLoad = initSqlJs();

export async function createMemoryDatabase(file?: Uint8Array): Promise<MemoryDatabase> {
  return new MemoryDatabase(await sqlJsLoad, file);
}

/** Stands still until `setNow` is called. A time without an offset is in the device's time zone. */
export class FixedClock {
  constructor(private now: string | number) {}

  getNow(): Date {
    return new Date(this.now);
  }

  setNow(now: string | number): void {
    this.now = now;
  }
}

/** Typing `HH:mm` into it confirms that time. */
function FakeTimePicker({ onConfirm }: TimePickerProps): ReactElement {
  return <TextInput onChangeText={time => onConfirm(fromTimeOfDay(time))} testID="time-picker" />;
}

export interface FakeOptions {
  now?: string;
  languageCode?: string;
  uses24HourClock?: boolean;
  hasVibrator?: boolean;
  hasWidgets?: boolean;
  /** Pass an earlier app's database to simulate a restart. */
  database?: MemoryDatabase;
  content?: Services['content'];
}

export async function createFakeServices({
  now = '2027-01-10T07:00',
  languageCode = 'en',
  uses24HourClock = false,
  hasVibrator = true,
  hasWidgets = false,
  database,
  content = smallContent,
}: FakeOptions = {}) {
  return {
    appearance: { setColorScheme: jest.fn() },
    clock: new FixedClock(now),
    content,
    database: database ?? (await createMemoryDatabase()),
    locale: { getLanguageCode: () => languageCode, uses24HourClock: () => uses24HourClock },
    location: {
      hasPermission: jest.fn(async () => false),
      requestCoordinates: jest.fn(async (): Promise<LocationResult> => ({ status: 'denied' })),
      openSystemSettings: jest.fn(),
    },
    splash: { hide: jest.fn() },
    TimePicker: FakeTimePicker,
    vibration: { isSupported: () => hasVibrator, vibrateShort: jest.fn(), vibrateLong: jest.fn() },
    wakeLock: { acquire: jest.fn(), release: jest.fn() },
    widgets: { isSupported: hasWidgets, refresh: jest.fn() },
  } satisfies Services;
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;
