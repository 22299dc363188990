import { resolveTopic } from '../../src/features/reference/resolveTopic';
import { buildReference } from './buildReference';
import { loadTextLibrary } from './textLibrary';
import { listChoiceCombinations } from './validateReference';

const library = loadTextLibrary();
const { topics } = buildReference(library);

function resolveSections(topicId, choices = {}) {
  return resolveTopic(
    topics.find(topic => topic.id === topicId),
    choices,
  );
}

function resolveSteps(topicId, choices) {
  return resolveSections(topicId, choices).flatMap(section => section.steps);
}

function findStep(topicId, choices, stepId) {
  return resolveSteps(topicId, choices).find(step => step.id === stepId);
}

describe('reference content', () => {
  const selections = topics.flatMap(topic =>
    listChoiceCombinations(topic).map(choices => [topic.id, choices]),
  );

  it('has the expected number of combinations for each topic', () => {
    expect(topics.map(topic => [topic.id, listChoiceCombinations(topic).length])).toEqual([
      ['funeral-prayer', 24],
      ['dua-after-adhan', 1],
      ['qunut', 3],
      ['wirid-after-prayer', 1],
      ['eid-takbir', 1],
      ['tarawih', 6],
    ]);
  });

  it.each(selections)('resolves %s with %j to complete verses', (topicId, choices) => {
    const verses = resolveSteps(topicId, choices).flatMap(step => step.verses ?? []);

    expect(verses).not.toHaveLength(0);
    for (const verse of verses) {
      expect(verse).toMatchObject({
        arabic: expect.stringMatching(/[\u0621-\u064a]/),
        translit: expect.stringMatching(/^[a-zāīūḥṣḍṭẓ‘’ ,.-]+$/i),
        translation: { ms: expect.stringMatching(/\w/), en: expect.stringMatching(/\w/) },
      });
    }
  });

  it('authors each Arabic block of a supplication once', () => {
    const textIds = new Set(topics.flatMap(topic => Object.keys(topic.texts)));
    const blocks = [...textIds].flatMap(textId => library.supplications[textId] ?? []);

    const arabicBlocks = blocks.map(block => block.arabic);

    expect(arabicBlocks).toEqual([...new Set(arabicBlocks)]);
  });
});

describe('funeral prayer', () => {
  it('numbers the four takbirs', () => {
    const choices = { deceased: 'man', role: 'imam', length: 'short' };

    const badges = resolveSections('funeral-prayer', choices).map(section => section.badge);

    expect(badges).toEqual([undefined, 1, 2, 3, 4]);
  });

  it.each([
    ['man', ['him', 'his']],
    ['boy', ['him', 'his']],
    ['woman', ['her']],
    ['girl', ['her']],
  ])('refers to a %s with the pronouns %j', (deceased, expectedPronouns) => {
    const choices = { deceased, role: 'alone', length: 'long' };

    const english = ['third-takbir/dua-for-deceased', 'fourth-takbir/final-dua']
      .flatMap(stepId => findStep('funeral-prayer', choices, stepId).verses)
      .map(verse => verse.translation.en)
      .join(' ');

    expect(new Set(english.match(/\b(him|his|her)\b/g))).toEqual(new Set(expectedPronouns));
  });

  it.each([
    ['man', 'Allāhummaghfir lahū warḥamhu wa ‘āfihī wa‘fu ‘anh'],
    ['woman', 'Allāhummaghfir lahā warḥamhā wa ‘āfihā wa‘fu ‘anhā'],
  ])('transliterates the short supplication for a %s', (deceased, expectedTranslit) => {
    const choices = { deceased, role: 'alone', length: 'short' };

    const step = findStep('funeral-prayer', choices, 'third-takbir/dua-for-deceased');

    expect(step.verses.map(verse => verse.translit)).toEqual([expectedTranslit]);
  });

  it('names the deceased and the role in the intention', () => {
    const choices = { deceased: 'girl', role: 'makmum', length: 'short' };

    const step = findStep('funeral-prayer', choices, 'intention/intention');

    expect(step.verses[0].translit).toBe(
      'Uṣallī ‘alā hādhihiṭ-ṭiflati arba‘a takbīrātin farḍa kifāyatim ma’mūmal lillāhi ta‘ālā',
    );
  });
});

describe('Qunut', () => {
  it.each([
    ['alone', 'O Allah, guide me '],
    ['imam', 'O Allah, guide us '],
  ])('follows the grammatical number of the role %s', (role, expectedOpening) => {
    const step = findStep('qunut', { role }, 'subuh/qunut');

    expect(step.verses[0].translation.en).toContain(expectedOpening);
  });

  it('assigns only the praise to a follower', () => {
    const [section] = resolveSections('qunut', { role: 'makmum' });

    const recitations = section.steps.filter(step => step.kind === 'recitation');

    expect(recitations.map(step => [step.id, step.speaker])).toEqual([
      ['subuh/qunut-petition', 'imam'],
      ['subuh/qunut-praise', undefined],
      ['subuh/qunut-salawat', 'imam'],
    ]);
  });
});

describe('after prayer', () => {
  it('opens the supplication with the basmala', () => {
    const step = findStep('wirid-after-prayer', {}, 'dua/opening');

    expect(step.verses[0].translit).toBe('Bismillāhir-raḥmānir-raḥīm');
  });
});

describe('Tarawih', () => {
  const firstSectionIds = ['opening', 'rakaat-1-2', 'rakaat-3-4', 'rakaat-5-6', 'rakaat-7-8'];
  const lastSectionIds = ['closing-dua', 'witr-two-rakaat', 'witr-last-rakaat', 'after-witr'];

  it('orders 8 rakaat as prayed', () => {
    const sections = resolveSections('tarawih', { rakaatTotal: '8', role: 'imam' });

    expect(sections.map(section => section.id)).toEqual([...firstSectionIds, ...lastSectionIds]);
  });

  it('orders 20 rakaat as prayed', () => {
    const sections = resolveSections('tarawih', { rakaatTotal: '20', role: 'imam' });

    expect(sections.map(section => section.id)).toEqual([
      ...firstSectionIds,
      'rakaat-9-10',
      'rakaat-11-12',
      'rakaat-13-14',
      'rakaat-15-16',
      'rakaat-17-18',
      'rakaat-19-20',
      ...lastSectionIds,
    ]);
  });

  it('alternates the short and the long interval', () => {
    const sections = resolveSections('tarawih', { rakaatTotal: '8', role: 'imam' }).slice(1, 5);

    expect(sections.map(section => section.steps.slice(0, 3).map(step => step.id))).toEqual([
      ['rakaat-1-2/intention', 'rakaat-1-2/pray', 'rakaat-1-2/fadlan'],
      ['rakaat-3-4/intention', 'rakaat-3-4/pray', 'rakaat-3-4/subhanal-malik'],
      ['rakaat-5-6/intention', 'rakaat-5-6/pray', 'rakaat-5-6/fadlan'],
      ['rakaat-7-8/intention', 'rakaat-7-8/pray', 'rakaat-7-8/subhanal-malik'],
    ]);
  });

  it('names the four caliphs in order, and none after rakaat 20', () => {
    const steps = resolveSteps('tarawih', { rakaatTotal: '20', role: 'makmum' });

    const calls = steps.filter(step => step.id.endsWith('/caliph'));

    expect(calls.map(step => [step.id, step.verses[0].translation.en])).toEqual([
      ['rakaat-3-4/caliph', expect.stringContaining('Abu Bakr')],
      ['rakaat-7-8/caliph', expect.stringContaining('Umar')],
      ['rakaat-11-12/caliph', expect.stringContaining('Uthman')],
      ['rakaat-15-16/caliph', expect.stringContaining('Ali')],
    ]);
  });

  it('has no speaker when praying alone', () => {
    const steps = resolveSteps('tarawih', { rakaatTotal: '20', role: 'alone' });

    expect(steps.filter(step => step.speaker !== undefined)).toEqual([]);
  });

  it('includes an optional Qunut in the last rakaat of Witr', () => {
    const step = findStep('tarawih', { rakaatTotal: '8', role: 'imam' }, 'witr-last-rakaat/qunut');

    expect(step.isOptional).toBe(true);
  });
});
