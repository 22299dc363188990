import { buildTopic } from './buildReference';

const label = { ms: 'Tajuk', en: 'Title' };
const block = { arabic: 'لِي', translit: 'Lī', ms: 'Untukku', en: 'For me' };
const library = {
  quran: { '1:1': { ...block, translit: 'Bismillāh' }, '112:1': block },
  supplications: { dua: [block], unused: [block], incomplete: [{ ...block, ms: undefined }] },
};
const roleChoice = {
  id: 'role',
  label,
  defaultOptionId: 'alone',
  options: [
    { id: 'alone', label },
    { id: 'imam', label },
  ],
};

function createRecitation(overrides = {}) {
  return { kind: 'recitation', id: 'dua', variants: [{ textIds: ['dua'] }], ...overrides };
}

function buildTopicWithSteps(steps, overrides = {}) {
  const sections = [{ id: 'fajr', title: label, shortTitle: label, steps }];
  return buildTopic(
    { id: 'qunut', title: label, summary: label, choices: [roleChoice], sections, ...overrides },
    library,
  );
}

describe('buildTopic', () => {
  it('includes only the texts that the topic uses', () => {
    expect(Object.keys(buildTopicWithSteps([createRecitation()]).texts)).toEqual(['dua']);
  });

  it('resolves the basmala text ID to one unnumbered verse', () => {
    const topic = buildTopicWithSteps([createRecitation({ variants: [{ textIds: ['basmala'] }] })]);

    expect(topic.texts.basmala.map(verse => [verse.translit, verse.ref])).toEqual([
      ['Bismillāh', undefined],
    ]);
  });

  it('resolves a Quran passage to numbered ayat', () => {
    const quranRanges = [{ surah: 112, firstAyah: 1, lastAyah: 1 }];

    const topic = buildTopicWithSteps([createRecitation({ variants: [{ textIds: ['surah'] }] })], {
      quranPassages: { surah: { quranRanges, showBasmala: false } },
    });

    expect(topic.texts.surah.map(verse => verse.ref)).toEqual(['112:1']);
  });

  it.each([
    [
      'a combination matches no variant',
      { variants: [{ when: { role: ['alone'] }, textIds: ['dua'] }] },
      'Topic "qunut", step "fajr/dua", choices [role=imam]: expected 1 matching variant, found 0',
    ],
    [
      'a combination matches two variants',
      { variants: [{ textIds: ['dua'] }, { when: { role: ['imam'] }, textIds: ['dua'] }] },
      'Topic "qunut", step "fajr/dua", choices [role=imam]: expected 1 matching variant, found 2',
    ],
    [
      'a text ID is unknown',
      { variants: [{ textIds: ['absent'] }] },
      'Item "qunut/fajr/dua": supplications["absent"] is missing',
    ],
    [
      'a variant has no text IDs',
      { variants: [{ textIds: [] }] },
      'Item "qunut/fajr/dua": textIds is empty',
    ],
    [
      'a translation is missing',
      { variants: [{ textIds: ['incomplete'] }] },
      'Item "qunut/fajr/dua": supplications["incomplete"][0].ms is missing',
    ],
    [
      'an instruction lacks a language',
      { kind: 'instruction', text: { ms: 'Berdiri.' } },
      'Item "qunut/fajr/dua": text.en is missing',
    ],
    [
      'a condition has an unknown value',
      { when: { role: ['imaam'] } },
      'Item "qunut/fajr/dua": when.role has the unknown value "imaam"',
    ],
    [
      'the target is not positive',
      { target: 0 },
      'Item "qunut/fajr/dua": target must be a positive integer, received 0',
    ],
    [
      'the speaker is unknown',
      { speaker: 'muezzin' },
      'Item "qunut/fajr/dua": speaker has the unknown value "muezzin"',
    ],
    [
      'the step kind is unknown',
      { kind: 'dua' },
      'Item "qunut/fajr/dua": kind must be instruction, recitation or sequence',
    ],
    [
      'a combination leaves a section empty',
      { when: { role: ['alone'] } },
      'Topic "qunut", choices [role=imam]: section "fajr" has no steps',
    ],
  ])('throws when %s', (_description, overrides, expectedMessage) => {
    expect(() => buildTopicWithSteps([createRecitation(overrides)])).toThrow(expectedMessage);
  });

  it('throws when two resolved steps share an ID', () => {
    expect(() => buildTopicWithSteps([createRecitation(), createRecitation()])).toThrow(
      'Topic "qunut", choices [role=alone]: duplicate ID "fajr/dua"',
    );
  });

  it('throws when the default of a choice is not an option', () => {
    const choices = [{ ...roleChoice, defaultOptionId: 'makmum' }];

    expect(() => buildTopicWithSteps([createRecitation()], { choices })).toThrow(
      'Item "qunut/role": defaultOptionId "makmum" is not an option',
    );
  });
});
