import { buildLitany } from './litany';

const LIBRARY = {
  quran: {},
  supplications: {
    common: [{ arabic: 'arabic', translit: 'translit', ms: 'ms', en: 'en' }],
    dusk: [{ arabic: 'dusk arabic', translit: 'dusk translit', ms: 'dusk ms', en: 'dusk en' }],
  },
};

function createEntry(overrides = {}) {
  return {
    id: 'tahlil',
    title: { ms: 'Tajuk', en: 'Title' },
    target: 3,
    versions: ['short', 'full'],
    sessions: ['morning', 'evening'],
    textId: 'common',
    ...overrides,
  };
}

describe('buildLitany', () => {
  it('converts an entry to a ContentItem', () => {
    const items = buildLitany([createEntry({ sessions: ['morning'] })], LIBRARY);

    expect(items).toStrictEqual([
      {
        id: 'morning-tahlil',
        collection: 'morning',
        versions: ['short', 'full'],
        order: 1,
        title: { ms: 'Tajuk', en: 'Title' },
        target: 3,
        verses: [{ arabic: 'arabic', translit: 'translit', translation: { ms: 'ms', en: 'en' } }],
      },
    ]);
  });

  it('numbers the items of each session from 1', () => {
    const entries = [createEntry({ id: 'dusk', sessions: ['evening'] }), createEntry()];

    const items = buildLitany(entries, LIBRARY);

    expect(items.map(item => [item.id, item.order])).toEqual([
      ['morning-tahlil', 1],
      ['evening-dusk', 1],
      ['evening-tahlil', 2],
    ]);
  });

  it('selects the text of each session from textIdBySession', () => {
    const entry = createEntry({
      textId: undefined,
      textIdBySession: { morning: 'common', evening: 'dusk' },
    });

    const items = buildLitany([entry], LIBRARY);

    expect(items.map(item => item.verses[0].arabic)).toEqual(['arabic', 'dusk arabic']);
  });

  it('rejects a duplicate ID', () => {
    expect(() => buildLitany([createEntry(), createEntry()], LIBRARY)).toThrow(
      'Item "tahlil": id is a duplicate',
    );
  });

  it.each([
    ['Item "litany[0]": id is missing', { id: undefined }],
    ['Item "morning-tahlil": title.ms is missing', { title: undefined }],
    ['Item "morning-tahlil": title.en is empty', { title: { ms: 'Tajuk', en: '' } }],
    ['Item "tahlil": target must be a positive integer, received 0', { target: 0 }],
    ['Item "tahlil": target must be a positive integer, received 1.5', { target: 1.5 }],
    ['Item "tahlil": versions is empty', { versions: [] }],
    ['Item "tahlil": versions has the unknown value "long"', { versions: ['long'] }],
    ['Item "tahlil": sessions is missing', { sessions: undefined }],
    ['Item "tahlil": sessions has the unknown value "night"', { sessions: ['night'] }],
    ['Item "morning-tahlil": supplications["absent"] is missing', { textId: 'absent' }],
    [
      'Item "evening-tahlil": textIdBySession.evening is missing',
      { textId: undefined, textIdBySession: { morning: 'common' } },
    ],
  ])('throws %s', (expectedMessage, overrides) => {
    expect(() => buildLitany([createEntry(overrides)], LIBRARY)).toThrow(expectedMessage);
  });

  it.each([
    ['no text source', { textId: undefined }],
    ['two text sources', { quranRanges: [{ surah: 1, firstAyah: 1, lastAyah: 7 }] }],
  ])('rejects an entry with %s', (_description, overrides) => {
    expect(() => buildLitany([createEntry(overrides)], LIBRARY)).toThrow(
      'Item "tahlil": exactly one of quranRanges, textId and textIdBySession must be set',
    );
  });
});
