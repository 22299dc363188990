import { parseTarget, predictRounds } from './counter';

describe('parseTarget', () => {
  it.each([
    ['1', 1],
    ['9999', 9999],
    ['  33 ', 33],
    ['033', 33],
    ['1,000', 1000],
    ['1 000', 1000],
    ['1\u202f000', 1000],
    ['٣٣', 33],
    ['۹۹', 99],
    ['１００', 100],
    ['١٬٠٠٠', 1000],
    ['١،٠٠٠', 1000],
  ])('reads "%s" as %i', (text, expected) => {
    expect(parseTarget(text)).toBe(expected);
  });

  it.each([
    '',
    ' ',
    '0',
    '10000',
    '10,000',
    '3.5',
    '3,5',
    '1.000',
    '0,033',
    '-3',
    '1e3',
    '3 3',
    'abc',
  ])('rejects "%s"', text => {
    expect(parseTarget(text)).toBeNull();
  });
});

it('predicts one round and a count of 17 for a count of 50 and a target of 33', () => {
  expect(predictRounds(50, 33)).toEqual({ rounds: 1, count: 17 });
});
