import { parseCoordinates } from './parseCoordinates';

function createValidResult(latitude, longitude) {
  return { status: 'valid', coordinates: { latitude, longitude } };
}

it.each([
  ['3.139', 3.139],
  ['3,139', 3.139],
  [' +3.139° ', 3.139],
  ['3.139° N', 3.139],
  ['N 3.139', 3.139],
  ['3.139u', 3.139],
  ['3.139° S', -3.139],
  ['3,139 LS', -3.139],
  ['-3.139', -3.139],
  ['\u22123.139', -3.139],
  ['٣٫١٣٩', 3.139],
  ['3°30′N', 3.5],
  ['90', 90],
])('parses the latitude "%s"', (text, expected) => {
  expect(parseCoordinates(text, '101.687')).toEqual(createValidResult(expected, 101.687));
});

it.each([
  ['101.687° E', 101.687],
  ['101.687 T', 101.687],
  ['101.687 W', -101.687],
  ['101.687 B', -101.687],
  ['-180', -180],
])('parses the longitude "%s"', (text, expected) => {
  expect(parseCoordinates('3.139', text)).toEqual(createValidResult(3.139, expected));
});

it.each([
  '3.139, 101.687',
  '3.139,101.687',
  '3.139 101.687',
  '(3.139, 101.687)',
  '3,139, 101,687',
  '3,139; 101,687',
  '3.139° N, 101.687° E',
  '101.687 E 3.139 N',
])('parses the pair "%s" in either field', text => {
  expect(parseCoordinates(text, '')).toEqual(createValidResult(3.139, 101.687));
  expect(parseCoordinates('', text)).toEqual(createValidResult(3.139, 101.687));
});

it('parses a pair in degrees, minutes and seconds', () => {
  expect(parseCoordinates(`3°08'20.4"N 101°41'13.2"E`, '')).toEqual(
    createValidResult(expect.closeTo(3.139, 6), expect.closeTo(101.687, 6)),
  );
});

it('accepts the same pair in both fields', () => {
  expect(parseCoordinates('3.139, 101.687', '3.139, 101.687')).toEqual(
    createValidResult(3.139, 101.687),
  );
});

it.each([
  ['', '', { latitude: 'empty', longitude: 'empty' }],
  ['3,101', '', { longitude: 'empty' }],
  ['abc', '101', { latitude: 'notANumber' }],
  ['1e1', '101', { latitude: 'notANumber' }],
  ['3.1.3', '101', { latitude: 'notANumber' }],
  [`3°75'`, '101', { latitude: 'notANumber' }],
  ['90.001', '101', { latitude: 'outOfRange' }],
  ['3', '-180.5', { longitude: 'outOfRange' }],
  ['101.687, 3.139', '', { latitude: 'outOfRange' }],
  ['3, 139', '101', { latitude: 'ambiguous' }],
  ['3,139,101', '101', { latitude: 'ambiguous' }],
  ['-3.139 S', '101', { latitude: 'ambiguous' }],
  ['3.139 E', '101 N', { latitude: 'wrongHemisphere', longitude: 'wrongHemisphere' }],
  ['3.139, 101.687', '100', { longitude: 'conflictsWithPair' }],
])('names the field and the cause for "%s" and "%s"', (latitudeText, longitudeText, errors) => {
  expect(parseCoordinates(latitudeText, longitudeText)).toEqual({ status: 'invalid', errors });
});
