import { REFERENCE_TOPIC_IDS } from '../../src/data/referenceTypes';
import { sampleSql } from './sampleSql';
import { fillField, type Scene, type Step } from './scene';

const failReads: Step = async page => {
  await page.getByTestId('home-start').waitFor();
  await page.evaluate(() => {
    window.memoryDatabase!.readError = new Error('disk I/O error');
  });
};

function enterTarget(text: string): Step[] {
  return ['home-open-counter', 'counter-open-target', fillField('counter-target-input', text)];
}

export const counterScenes: Scene[] = [
  {
    name: 'counter-empty',
    marker: 'counter-count',
    switches: { noVibrator: '' },
    steps: ['home-open-counter'],
  },
  {
    name: 'counter',
    marker: 'counter-target',
    sql: [sampleSql.counter],
    steps: ['home-open-counter'],
  },
  {
    name: 'counter-maximum',
    marker: 'counter-count',
    sql: [sampleSql.counterAtMaximum],
    steps: ['home-open-counter'],
  },
  {
    name: 'counter-disk-full',
    marker: 'notice',
    switches: { writes: 'diskFull' },
    steps: ['home-open-counter', 'counter-surface'],
  },
  {
    name: 'counter-carry-over',
    marker: 'counter-carry-over',
    sql: [sampleSql.counterWithoutTarget],
    steps: enterTarget('33'),
  },
  {
    name: 'counter-invalid-target',
    marker: 'counter-target-sheet',
    steps: [...enterTarget('3.5'), 'counter-target-save'],
  },
  { name: 'counter-reset', marker: 'confirm-sheet', steps: ['home-open-counter', 'counter-reset'] },
];

export const historyScenes: Scene[] = [
  { name: 'calendar-empty', marker: 'calendar-empty', steps: ['home-open-calendar'] },
  {
    name: 'calendar',
    marker: 'calendar-day-sessions',
    switches: { history: '20' },
    steps: ['home-open-calendar', 'calendar-previous', 'calendar-day-2027-02-18'],
  },
  {
    name: 'calendar-day-without-sessions',
    marker: 'calendar-day-sessions',
    switches: { history: '3' },
    steps: ['home-open-calendar'],
  },
  {
    name: 'calendar-load-failed',
    marker: 'load-failure',
    steps: [failReads, 'home-open-calendar'],
  },
  {
    name: 'achievements-locked',
    marker: 'achievement-streak-7',
    steps: ['home-open-achievements'],
  },
  {
    name: 'achievements',
    marker: 'achievement-streak-7',
    switches: { history: '6' },
    steps: ['home-open-achievements'],
  },
];

export const referenceScenes: Scene[] = [
  { name: 'reference-list', marker: 'reference-topic-tarawih', steps: ['home-open-reference'] },
  ...REFERENCE_TOPIC_IDS.map(id => ({
    name: `reference-${id}`,
    marker: 'arabic-text',
    steps: ['home-open-reference', `reference-topic-${id}`],
  })),
  {
    name: 'reference-section',
    marker: 'arabic-text',
    steps: ['home-open-reference', 'reference-topic-funeral-prayer', 'reference-jump-third-takbir'],
    hasArabic: true,
  },
];
