import { resolveTopic } from './resolveTopic';

const label = { ms: 'Tajuk', en: 'Title' };
const singular = { arabic: 'لِي', translit: 'Lī', translation: { ms: 'Untukku', en: 'For me' } };
const plural = { arabic: 'لَنَا', translit: 'Lanā', translation: { ms: 'Untuk kami', en: 'For us' } };

const instruction = { kind: 'instruction', id: 'stand', text: label };
const recitation = {
  kind: 'recitation',
  id: 'dua',
  variants: [
    { when: { role: ['alone'] }, textIds: ['singular'] },
    { when: { role: ['imam'] }, textIds: ['plural'] },
  ],
};

function createSection(id, steps, overrides = {}) {
  return { id, title: label, shortTitle: label, steps, ...overrides };
}

function createTopic(sections, sequences) {
  return { id: 'qunut', sections, sequences, texts: { singular: [singular], plural: [plural] } };
}

function listStepIds(sections) {
  return sections.flatMap(section => section.steps.map(step => step.id));
}

describe('resolveTopic', () => {
  it('selects the variant that matches the choices', () => {
    const topic = createTopic([createSection('fajr', [recitation])]);

    const [section] = resolveTopic(topic, { role: 'imam' });

    expect(section.steps[0].verses).toEqual([plural]);
  });

  it('concatenates the texts of a variant in order', () => {
    const step = { ...recitation, variants: [{ textIds: ['plural', 'singular'] }] };

    const [section] = resolveTopic(createTopic([createSection('fajr', [step])]), {});

    expect(section.steps[0].verses).toEqual([plural, singular]);
  });

  it('defaults a recitation to required, with a target of 1', () => {
    const topic = createTopic([createSection('fajr', [recitation])]);

    const [section] = resolveTopic(topic, { role: 'alone' });

    expect(section.steps[0]).toMatchObject({ target: 1, isOptional: false });
  });

  it('omits a section whose condition does not match', () => {
    const topic = createTopic([
      createSection('fajr', [instruction]),
      createSection('witr', [instruction], { when: { role: ['imam'] } }),
    ]);

    expect(resolveTopic(topic, { role: 'alone' }).map(section => section.id)).toEqual(['fajr']);
  });

  it('omits a step unless every key of its condition matches', () => {
    const step = { ...instruction, when: { role: ['alone'], length: ['long'] } };
    const topic = createTopic([createSection('fajr', [step, recitation])]);

    const sections = resolveTopic(topic, { role: 'alone', length: 'short' });

    expect(listStepIds(sections)).toEqual(['fajr/dua']);
  });

  it('expands a sequence with IDs that are unique to each section', () => {
    const steps = [{ kind: 'sequence', id: 'interval' }];
    const topic = createTopic([createSection('fajr', steps), createSection('witr', steps)], {
      interval: [instruction],
    });

    expect(listStepIds(resolveTopic(topic, {}))).toEqual(['fajr/stand', 'witr/stand']);
  });

  it('matches conditions against the parameters of the section', () => {
    const step = { ...instruction, when: { afterRakaat: ['4'] } };
    const topic = createTopic([
      createSection('first', [step], { parameters: { afterRakaat: '2' } }),
      createSection('second', [step], { parameters: { afterRakaat: '4' } }),
    ]);

    expect(listStepIds(resolveTopic(topic, {}))).toEqual(['second/stand']);
  });

  it('throws when a sequence is not defined', () => {
    const topic = createTopic([createSection('fajr', [{ kind: 'sequence', id: 'interval' }])]);

    expect(() => resolveTopic(topic, { role: 'imam' })).toThrow(
      'Topic "qunut", step "fajr/interval", choices [role=imam]: the sequence is not defined',
    );
  });

  it('throws when a text is not defined', () => {
    const step = { ...recitation, variants: [{ textIds: ['dual'] }] };

    expect(() => resolveTopic(createTopic([createSection('fajr', [step])]), {})).toThrow(
      'text "dual" is not defined',
    );
  });
});
