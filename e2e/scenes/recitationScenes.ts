import { sampleSql } from './sampleSql';
import { pressLong, scrollTo, type Scene } from './scene';

const { atAlIkhlas, atItem37, atLastItem, location, morningCompletion, morningDone } = sampleSql;

export const homeScenes: Scene[] = [
  { name: 'home-not-started', marker: 'home-start' },
  {
    name: 'home-in-progress',
    marker: 'home-prayer-strip',
    switches: { history: '6' },
    sql: [atAlIkhlas, location],
  },
  {
    name: 'home-completed',
    marker: 'home-start',
    switches: { history: '120' },
    sql: [morningDone, morningCompletion, location],
  },
  {
    name: 'home-after-isha',
    marker: 'home-prayer-strip',
    time: '22:00',
    sql: [morningCompletion, location],
    steps: [scrollTo('home-prayer-strip')],
  },
  {
    name: 'home-polar-night',
    marker: 'home-prayer-strip',
    sql: [sampleSql.polarLocation],
    steps: [scrollTo('home-prayer-strip')],
  },
  {
    name: 'home-permission-withdrawn',
    marker: 'home-use-town',
    sql: [sampleSql.suggestedLocation],
    steps: [scrollTo('home-use-town')],
  },
];

export const recitationScenes: Scene[] = [
  { name: 'recitation-start', marker: 'arabic-text', steps: ['home-start'], hasArabic: true },
  {
    name: 'recitation-in-progress',
    marker: 'arabic-text',
    sql: [atAlIkhlas],
    steps: ['home-start', 'recitation-count-button'],
    hasArabic: true,
  },
  {
    name: 'recitation-item-37',
    marker: 'arabic-text',
    sql: [atItem37],
    steps: ['home-version-full', 'home-start', 'recitation-count-button'],
  },
  {
    name: 'recitation-all-done',
    marker: 'arabic-text',
    sql: [morningDone, morningCompletion],
    steps: ['home-start'],
  },
  {
    name: 'recitation-save-failed',
    marker: 'notice',
    switches: { writes: 'error' },
    steps: ['home-start', 'recitation-count-button'],
  },
  {
    name: 'recitation-actions',
    marker: 'item-actions-sheet',
    steps: ['home-start', pressLong('item-card-morning-istiadhah')],
  },
  {
    name: 'recitation-reset-session',
    marker: 'confirm-sheet',
    steps: ['home-start', pressLong('item-card-morning-istiadhah'), 'session-reset'],
  },
  {
    name: 'recitation-text-sheet',
    marker: 'text-sheet',
    steps: ['home-start', 'open-text-sheet'],
    hasArabic: true,
  },
  {
    name: 'completion',
    marker: 'completion-sheet',
    sql: [atLastItem],
    steps: ['home-start', 'recitation-count-button'],
  },
  {
    name: 'completion-two-badges',
    marker: 'completion-sheet',
    sql: [atLastItem, sampleSql.eveningCompletion],
    steps: ['home-start', 'recitation-count-button'],
  },
];
