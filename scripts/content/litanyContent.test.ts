import { createHash } from 'node:crypto';
import { buildLitany, loadLitanyEntries } from './litany';
import { loadTextLibrary } from './textLibrary';

// Stored progress refers to these IDs. Renaming one orphans its saved counts.
const EVENING_ENTRY_IDS = [
  'istiadhah',
  'al-fatihah',
  'al-baqarah-1-5',
  'ayat-al-kursi',
  'al-baqarah-256-257',
  'al-baqarah-284-286',
  'ali-imran-1-2',
  'ta-ha-111-112',
  'al-tawbah-129',
  'al-isra-110-111',
  'al-muminun-115-118',
  'al-rum-17-26',
  'ghafir-1-3',
  'al-hashr-22-24',
  'al-zalzalah',
  'al-kafirun',
  'al-nasr',
  'al-ikhlas',
  'al-falaq',
  'al-nas',
  'al-mulku-lillah',
  'fitrat-al-islam',
  'nimah-afiyah-sitr',
  'shukr-al-nimah',
  'ya-rabbi-lakal-hamd',
  'raditu-billah',
  'tasbih-adada-khalqih',
  'bismillah-la-yadurr',
  'refuge-from-shirk',
  'kalimat-allah-al-tammat',
  'refuge-from-anxiety',
  'afini-fi-badani',
  'refuge-from-kufr',
  'sayyid-al-istighfar',
  'istighfar',
  'salawat-ibrahimiyyah',
  'tasbih-tahmid-tahlil-takbir',
  'tahlil',
  'kaffarat-al-majlis',
  'salawat-al-nabi-al-ummi',
  'dua-for-companions',
  'al-saffat-180-182',
  'dua-after-wirid',
  'ali-imran-26-27',
  'iqbal-al-layl',
  'dua-rabitah',
];
const MORNING_ENTRY_IDS = EVENING_ENTRY_IDS.filter(id => id !== 'iqbal-al-layl');
const TIME_SPECIFIC_ENTRY_IDS = [
  'al-mulku-lillah',
  'fitrat-al-islam',
  'nimah-afiyah-sitr',
  'shukr-al-nimah',
];

// Computed from Tanzil Uthmani 1.1. A mismatch means that the text or the selection changed.
const QURAN_ARABIC_SHA256 = '4b829652531d065f893beb7d2d3e43e4db325b77936cd4e44f8f723dbcf698d9';

// The scheme has no c, e, o, p, v or x, and uses g only in the digraph gh.
const TRANSLITERATION_PATTERN = /^(?:gh|[abdfhijklmnqrstuwyzāīūḥṣḍṭẓ‘’ ,-])+$/iu;

const library = loadTextLibrary();
const items = buildLitany(loadLitanyEntries(), library);
const verses = items.flatMap(item => item.verses);

function getItem(id) {
  return items.find(item => item.id === id);
}

describe('the litany', () => {
  it.each([
    ['short', 'morning', 31, 71],
    ['short', 'evening', 32, 72],
    ['full', 'morning', 45, 208],
    ['full', 'evening', 46, 209],
  ])('%s %s has %i items and %i taps', (version, session, itemCount, tapCount) => {
    const targets = items
      .filter(item => item.collection === session && item.versions.includes(version))
      .map(item => item.target);

    expect(targets).toHaveLength(itemCount);
    expect(targets.reduce((sum, target) => sum + target)).toBe(tapCount);
  });

  it('keeps its item IDs and their order', () => {
    expect(items.map(item => item.id)).toEqual([
      ...MORNING_ENTRY_IDS.map(id => `morning-${id}`),
      ...EVENING_ENTRY_IDS.map(id => `evening-${id}`),
    ]);
  });

  it.each(TIME_SPECIFIC_ENTRY_IDS)('words %s differently in the evening in all four fields', id => {
    const [morning] = getItem(`morning-${id}`).verses;
    const [evening] = getItem(`evening-${id}`).verses;

    expect(evening.arabic).not.toBe(morning.arabic);
    expect(evening.translit).not.toBe(morning.translit);
    expect(evening.translation.ms).not.toBe(morning.translation.ms);
    expect(evening.translation.en).not.toBe(morning.translation.en);
  });
});

describe('the Quran text', () => {
  it('matches the pinned SHA-256 of the Arabic', () => {
    const lines = verses.filter(verse => verse.ref).map(verse => `${verse.ref} ${verse.arabic}`);

    const digest = createHash('sha256').update(lines.join('\n')).digest('hex');

    expect(digest).toBe(QURAN_ARABIC_SHA256);
  });

  it('contains the basmala in no ayah except 1:1', () => {
    const basmala = library.quran['1:1'].arabic;

    const refs = Object.keys(library.quran).filter(ref =>
      library.quran[ref].arabic.includes(basmala),
    );

    expect(refs).toEqual(['1:1']);
  });

  it('numbers the basmala of Al-Fatihah as ayah 1', () => {
    const refs = getItem('morning-al-fatihah').verses.map(verse => verse.ref);

    expect(refs).toEqual(['1:1', '1:2', '1:3', '1:4', '1:5', '1:6', '1:7']);
  });

  it('leaves the basmala of Al-Ikhlas unnumbered', () => {
    const refs = getItem('morning-al-ikhlas').verses.map(verse => verse.ref);

    expect(refs).toEqual([undefined, '112:1', '112:2', '112:3', '112:4']);
  });
});

describe('the transliteration', () => {
  const transliterations = [...verses, ...Object.values(library.quran)].map(
    block => block.translit,
  );

  it('uses only the characters of the scheme', () => {
    expect(transliterations.filter(text => !TRANSLITERATION_PATTERN.test(text))).toEqual([]);
  });

  it('starts each block with a capital letter', () => {
    expect(transliterations.filter(text => !/^‘?\p{Lu}/u.test(text))).toEqual([]);
  });

  it('omits a word-initial hamza', () => {
    expect(transliterations.filter(text => /(?:^|[ -])’/.test(text))).toEqual([]);
  });
});
