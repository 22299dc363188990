import type { ContentSource } from '../src/data/contentSource';
import type { ReferenceTopic } from '../src/data/referenceTypes';
import { SESSIONS, type ContentItem, type Verse } from '../src/data/types';

function createVerse(name: string, ref?: string): Verse {
  return {
    arabic: 'نص',
    translit: `${name} transliteration`,
    translation: { en: `${name} in English`, ms: `${name} dalam bahasa Melayu` },
    ref,
  };
}

// The short version takes 6 taps and the full version 8.
const ITEMS = [
  { id: 'first', target: 1, versions: ['short', 'full'], verses: [createVerse('First')] },
  {
    id: 'second',
    target: 3,
    versions: ['short', 'full'],
    verses: [createVerse('Ayah 1', '112:1'), createVerse('Ayah 2', '112:2')],
  },
  { id: 'extra', target: 2, versions: ['full'], verses: [createVerse('Extra')] },
  { id: 'last', target: 2, versions: ['short', 'full'], verses: [createVerse('Last')] },
] satisfies Partial<ContentItem>[];

const litany = SESSIONS.flatMap(session =>
  ITEMS.map((item, index): ContentItem => ({
    ...item,
    id: `${session}-${item.id}`,
    collection: session,
    order: index + 1,
    title: { en: `Item ${item.id}`, ms: `Bacaan ${item.id}` },
  })),
);

const topic: ReferenceTopic = {
  id: 'qunut',
  title: { en: 'Qunut', ms: 'Qunut' },
  summary: { en: 'Summary', ms: 'Ringkasan' },
  choices: [
    {
      id: 'role',
      label: { en: 'Role', ms: 'Peranan' },
      defaultOptionId: 'alone',
      options: [
        { id: 'alone', label: { en: 'Alone', ms: 'Sendiri' } },
        { id: 'imam', label: { en: 'Imam', ms: 'Imam' } },
      ],
    },
  ],
  sections: [
    {
      id: 'fajr',
      title: { en: 'At Fajr', ms: 'Waktu Subuh' },
      shortTitle: { en: 'Fajr', ms: 'Subuh' },
      steps: [
        { kind: 'instruction', id: 'timing', text: { en: 'Stand.', ms: 'Berdiri.' } },
        {
          kind: 'recitation',
          id: 'qunut',
          target: 3,
          isOptional: true,
          variants: [
            { when: { role: ['alone'] }, textIds: ['singular'] },
            { when: { role: ['imam'] }, textIds: ['plural'] },
          ],
        },
      ],
    },
  ],
  texts: { singular: [createVerse('Singular')], plural: [createVerse('Plural')] },
};

export const smallContent: ContentSource = {
  getLitany: () => litany,
  getReferenceTopics: () => [topic],
};
