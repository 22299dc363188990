import { getDefaultChoices } from './choices';

test('selects the default option of each choice', () => {
  const topic = {
    choices: [
      { id: 'deceased', defaultOptionId: 'man', options: [{ id: 'man' }, { id: 'boy' }] },
      { id: 'length', defaultOptionId: 'long', options: [{ id: 'short' }, { id: 'long' }] },
    ],
  };

  expect(getDefaultChoices(topic)).toEqual({ deceased: 'man', length: 'long' });
});
