import type { ComponentType } from 'react';

import type { ContentSource } from '../data/contentSource';
import type { DatabaseDriver } from '../database/connection';
import type { LocationService } from './location';

export interface AppearanceService {
  /** Themes the system's own controls, such as the keyboard. Null follows the device. */
  setColorScheme(scheme: 'light' | 'dark' | null): void;
}

export interface Clock {
  getNow(): Date;
}

export interface LocaleService {
  /** ISO 639-1 code of the device's preferred language. */
  getLanguageCode(): string;
  uses24HourClock(): boolean;
}

export interface VibrationService {
  isSupported(): boolean;
  vibrateShort(): void;
  vibrateLong(): void;
}

export interface WidgetService {
  /** False on platforms without home-screen widgets. */
  isSupported: boolean;
  /** Asks the widgets to read the database again. Calls in quick succession are coalesced. */
  refresh(): void;
}

export interface WakeLockService {
  acquire(): void;
  release(): void;
}

export interface SplashService {
  hide(): void;
}

export interface TimePickerProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  is24Hour: boolean;
  /** Only the local hour and minute are used. */
  initialTime: Date;
  onConfirm(time: Date): void;
  onCancel(): void;
}

/** Everything that differs between the phone, the browser preview and the tests. */
export interface Services {
  appearance: AppearanceService;
  clock: Clock;
  content: ContentSource;
  database: DatabaseDriver;
  locale: LocaleService;
  location: LocationService;
  splash: SplashService;
  /** Visible for as long as it is mounted. */
  TimePicker: ComponentType<TimePickerProps>;
  vibration: VibrationService;
  wakeLock: WakeLockService;
  widgets: WidgetService;
}
