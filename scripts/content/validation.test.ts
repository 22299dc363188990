import { requireList, requireText } from './validation';

describe('requireText', () => {
  it('returns the value without trimming or normalizing it', () => {
    const shaddaBeforeFatha = ' \u0644\u0651\u064e ';

    expect(requireText(shaddaBeforeFatha, 'morning-tahlil', 'arabic')).toBe(shaddaBeforeFatha);
  });

  it.each([
    [undefined, 'is missing'],
    [null, 'is missing'],
    ['', 'is empty'],
    [' \n', 'is empty'],
    ['Segala puji…', 'contains an ellipsis'],
    ['Segala puji...', 'contains an ellipsis'],
    ['Segala . . . alam', 'contains an ellipsis'],
    ['TODO', 'contains a placeholder'],
    ['Lorem ipsum dolor', 'contains a placeholder'],
    ['???', 'contains a placeholder'],
    ['{{translation}}', 'contains a placeholder'],
  ])('reports that %j %s', (value, problem) => {
    expect(() => requireText(value, 'morning-tahlil', 'title.ms')).toThrow(
      `Item "morning-tahlil": title.ms ${problem}`,
    );
  });
});

describe('requireList', () => {
  it.each([
    [undefined, 'is missing'],
    [[], 'is empty'],
  ])('reports that %j %s', (list, problem) => {
    expect(() => requireList(list, 'tahlil', 'versions')).toThrow(
      `Item "tahlil": versions ${problem}`,
    );
  });
});
