import { parseSettings } from './settings';

const DEFAULTS = {
  lang: 'en',
  translit: true,
  arabicSize: 28,
  theme: 'system',
  defaultVersion: 'short',
  vibrate: true,
  morningStart: '03:00',
  eveningStart: '15:00',
} as const;

const STORED = {
  lang: 'ms',
  translit: 'false',
  arabicSize: '36',
  theme: 'dark',
  defaultVersion: 'full',
  vibrate: 'false',
  morningStart: '05:30',
  eveningStart: '17:45',
};

const PARSED = { ...STORED, translit: false, arabicSize: 36, vibrate: false };

it('has defaults for a first launch', () => {
  expect(parseSettings({}, 'en')).toEqual(DEFAULTS);
});

it.each([
  ['ms', 'ms'],
  ['id', 'ms'],
  ['in', 'ms'],
  ['ar', 'en'],
])('maps the device language %s to %s', (deviceLanguageCode, expected) => {
  expect(parseSettings({}, deviceLanguageCode).lang).toBe(expected);
});

it('reads every stored value', () => {
  expect(parseSettings(STORED, 'en')).toEqual(PARSED);
});

it.each([
  ['lang', 'fr'],
  ['translit', '0'],
  ['arabicSize', '18'],
  ['arabicSize', '42'],
  ['arabicSize', '29'],
  ['arabicSize', 'large'],
  ['theme', 'sepia'],
  ['defaultVersion', ''],
  ['vibrate', 'no'],
  ['morningStart', '5:30'],
  ['eveningStart', '24:00'],
] as const)('uses the default for only %s when it is "%s"', (key, text) => {
  expect(parseSettings({ ...STORED, [key]: text }, 'en')).toEqual({
    ...PARSED,
    [key]: DEFAULTS[key],
  });
});

it('uses both default boundaries when the stored ones are out of order', () => {
  expect(parseSettings({ morningStart: '18:00', eveningStart: '06:00' }, 'en')).toEqual(DEFAULTS);
});
