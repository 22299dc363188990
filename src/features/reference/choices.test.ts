import { getDefaultChoices, getRelevantChoices } from './choices';

const topic = {
  id: 'funeral-prayer',
  choices: [
    { id: 'deceased', defaultOptionId: 'man', options: [{ id: 'man' }, { id: 'boy' }] },
    { id: 'length', defaultOptionId: 'long', options: [{ id: 'short' }, { id: 'long' }] },
  ],
  sections: [
    {
      id: 'third-takbir',
      steps: [
        {
          kind: 'recitation',
          id: 'dua',
          variants: [
            { when: { deceased: ['man'], length: ['short'] }, textIds: ['short'] },
            { when: { deceased: ['man'], length: ['long'] }, textIds: ['long'] },
            { when: { deceased: ['boy'] }, textIds: ['child'] },
          ],
        },
      ],
    },
  ],
  texts: { short: [{ arabic: 'أ' }], long: [{ arabic: 'ب' }], child: [{ arabic: 'ت' }] },
};

describe('getDefaultChoices', () => {
  it('selects the default option of each choice', () => {
    expect(getDefaultChoices(topic)).toEqual({ deceased: 'man', length: 'long' });
  });
});

describe('getRelevantChoices', () => {
  it('includes each choice that changes the content', () => {
    const choices = getRelevantChoices(topic, { deceased: 'man', length: 'short' });

    expect(choices.map(choice => choice.id)).toEqual(['deceased', 'length']);
  });

  it('excludes a choice that has no effect on the current selection', () => {
    const choices = getRelevantChoices(topic, { deceased: 'boy', length: 'short' });

    expect(choices.map(choice => choice.id)).toEqual(['deceased']);
  });
});
