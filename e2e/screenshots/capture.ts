import path from 'node:path';

import { buildSettingSql } from '../app';
import { test } from '../fixtures';
import { SCENES } from '../scenes';
import { openScene, type Scene } from '../scenes/scene';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const DEVICES = [
  { name: 'small', viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  { name: 'phone', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
];

const LOCALES = { en: 'en-US', ms: 'ms-MY' };

interface Variant extends Pick<Scene, 'switches' | 'sql'> {
  suffix: string;
}

function listVariants(scene: Scene, hasLargeText: boolean): Variant[] {
  const arabicSizes = scene.hasArabic ? [20, 40] : [];
  return [
    { suffix: '' },
    ...arabicSizes.map(size => ({
      suffix: `.arabic-${size}`,
      sql: [buildSettingSql('arabicSize', size)],
    })),
    ...(hasLargeText ? [{ suffix: '.text-200', switches: { fontScale: '2' } }] : []),
  ];
}

for (const { name, viewport, insets } of DEVICES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const [language, locale] of Object.entries(LOCALES)) {
      const directory = `${name}-${colorScheme}-${language}`;

      test.describe(directory, () => {
        test.use({ colorScheme, deviceScaleFactor: 2, locale, viewport });

        for (const scene of SCENES) {
          for (const variant of listVariants(scene, name !== 'tablet' && colorScheme === 'light')) {
            const fileName = `${scene.name}${variant.suffix}.png`;

            test(fileName, async ({ page }) => {
              const session = await page.context().newCDPSession(page);
              await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
              await openScene(page, scene, {
                ...variant,
                switches: { tablet: '', ...variant.switches },
              });
              await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directory, fileName) });
            });
          }
        }
      });
    }
  }
}
