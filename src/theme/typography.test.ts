import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { fontFamilies, typography } from './typography';

test.each(Object.values(fontFamilies))('the font family %s names a bundled file', fontFamily => {
  expect(readdirSync(join(__dirname, '../assets/fonts'))).toContain(`${fontFamily}.ttf`);
});

test('no text style sets fontWeight, which makes Android use the system font', () => {
  expect(Object.values(typography).filter(style => 'fontWeight' in style)).toEqual([]);
});
