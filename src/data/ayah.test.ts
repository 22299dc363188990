import { appendAyahNumber, formatAyahRange, isBasmala } from './ayah';

function createVerse(ref?: string) {
  return { arabic: 'نص', translit: '', translation: { en: '', ms: '' }, ref };
}

describe('appendAyahNumber', () => {
  it('appends a no-break space, the ayah sign and Arabic-Indic digits', () => {
    expect(appendAyahNumber(createVerse('2:255'))).toBe('نص\u00a0\u06dd٢٥٥');
  });

  it('leaves an unnumbered verse unchanged', () => {
    expect(appendAyahNumber(createVerse())).toBe('نص');
  });
});

describe('formatAyahRange', () => {
  it.each([
    [['2:255'], '2:255'],
    [['112:1', '112:2', '112:3'], '112:1–3'],
    [[undefined, '3:1', '3:2'], '3:1–2'],
    [[undefined], null],
  ])('formats %j as %s', (refs, expected) => {
    expect(formatAyahRange(refs.map(createVerse))).toBe(expected);
  });
});

describe('isBasmala', () => {
  it('matches only the unnumbered verse that precedes an ayah', () => {
    const verses = [undefined, '112:1', '112:2', undefined, undefined].map(createVerse);

    expect(verses.map((_, index) => isBasmala(verses, index))).toEqual([
      true,
      false,
      false,
      false,
      false,
    ]);
  });
});
