import { getStrings } from './resources';

/** Returns a `[dottedKey, text]` pair for each string in `strings`. */
function listEntries(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(language) {
  return listEntries(getStrings(language))
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listEntries(getStrings(language)).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]),
  );
}

test('Malay has the same keys as English', () => {
  expect(listKeys('ms')).toEqual(listKeys('en'));
});

test('each Malay string has the placeholders of its English string', () => {
  expect(getPlaceholdersByKey('ms')).toEqual(getPlaceholdersByKey('en'));
});

test.each(['en', 'ms'])('%s has no blank string', language => {
  expect(listEntries(getStrings(language)).filter(([, text]) => text.trim() === '')).toEqual([]);
});
