import { createI18n } from './createI18n';

test('translates into Malay', () => {
  expect(createI18n('ms').t('home.start')).toBe('Mula');
});

test('falls back to English for a missing Malay string', () => {
  const i18n = createI18n('ms');
  i18n.addResource('en', 'translation', 'englishOnly', 'Only in English');

  expect(i18n.t('englishOnly')).toBe('Only in English');
});

test('does not escape interpolated values', () => {
  expect(createI18n('en').t('prayer.useTown', { name: "Sana'a" })).toBe("Use Sana'a");
});
