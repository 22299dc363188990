import { sampleSql } from './sampleSql';
import { fillField, scrollTo, type Scene } from './scene';

const OPEN_SETTINGS = 'home-open-settings';
const OPEN_LOCATION = 'home-set-location';
const withLocation = { sql: [sampleSql.location] };

export const settingsScenes: Scene[] = [
  { name: 'settings', marker: 'text-size-preview', steps: [OPEN_SETTINGS], hasArabic: true },
  {
    name: 'settings-boundary-error',
    marker: 'settings-boundary-error',
    steps: [
      OPEN_SETTINGS,
      'settings-morning-start',
      fillField('time-picker-input', '16:00'),
      'time-picker-confirm',
      scrollTo('settings-version-short'),
    ],
  },
  {
    name: 'settings-prayer-times',
    marker: 'settings-zone',
    ...withLocation,
    steps: [OPEN_SETTINGS, scrollTo('settings-location')],
  },
  {
    name: 'settings-widget',
    marker: 'settings-widget-vibration',
    switches: { widgets: '' },
    steps: [OPEN_SETTINGS, scrollTo('settings-widget-vibration')],
  },
  {
    name: 'settings-method',
    marker: 'option-sheet',
    ...withLocation,
    steps: [OPEN_SETTINGS, 'settings-method'],
  },
  {
    name: 'settings-zone',
    marker: 'option-sheet',
    ...withLocation,
    steps: [OPEN_SETTINGS, 'settings-zone'],
  },
  {
    name: 'settings-adjustments',
    marker: 'adjustments-sheet',
    ...withLocation,
    steps: [OPEN_SETTINGS, 'settings-adjustments', 'adjustment-fajr-increase'],
  },
  {
    name: 'settings-reset-all',
    marker: 'confirm-sheet',
    steps: [OPEN_SETTINGS, 'settings-reset-all'],
  },
  {
    name: 'settings-reset-done',
    marker: 'notice',
    steps: [OPEN_SETTINGS, 'settings-reset-all', 'confirm-accept'],
  },
  { name: 'about', marker: 'about-open-licences', steps: [OPEN_SETTINGS, 'settings-open-about'] },
  {
    name: 'about-licences',
    marker: 'licences-sheet',
    steps: [OPEN_SETTINGS, 'settings-open-about', 'about-open-licences'],
  },
];

export const locationScenes: Scene[] = [
  { name: 'location', marker: 'location-remove', ...withLocation, steps: ['home-change-location'] },
  {
    name: 'location-search',
    marker: 'location-result-7',
    steps: [OPEN_LOCATION, fillField('location-search', 'kota')],
  },
  {
    name: 'location-no-results',
    marker: 'location-sheet',
    steps: [OPEN_LOCATION, fillField('location-search', 'xyzzy')],
  },
  {
    name: 'location-confirm',
    marker: 'location-save',
    steps: [OPEN_LOCATION, 'location-result-0'],
  },
  {
    name: 'location-invalid-coordinates',
    marker: 'location-latitude',
    steps: [
      OPEN_LOCATION,
      'location-enter-coordinates',
      fillField('location-latitude', '95'),
      'location-coordinates-submit',
    ],
  },
  ...['denied', 'blocked', 'disabled', 'timeout'].map(failure => ({
    name: `location-${failure}`,
    marker: 'location-failure',
    switches: { location: failure },
    steps: [OPEN_LOCATION, 'location-use-device'],
  })),
];

export const failureScenes: Scene[] = [
  ...['corrupt', 'diskFull', 'newerSchema', 'unopenable'].map(database => ({
    name: `database-${database}`,
    marker: 'failure-screen',
    switches: { database },
  })),
  {
    name: 'database-start-afresh',
    marker: 'confirm-sheet',
    switches: { database: 'corrupt' },
    steps: ['failure-start-afresh'],
  },
];
