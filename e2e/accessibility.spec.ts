import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { SCENES } from './scenes';
import { openScene } from './scenes/scene';

for (const { colorScheme, locale } of [
  { colorScheme: 'light', locale: 'en-US' },
  { colorScheme: 'dark', locale: 'ms-MY' },
] as const) {
  test.describe(`${colorScheme}, ${locale}`, () => {
    test.use({ colorScheme, locale });

    for (const scene of SCENES) {
      test(`${scene.name} has no serious or critical axe violation`, async ({ page }) => {
        await openScene(page, scene);

        const { violations } = await new AxeBuilder({ page }).analyze();

        const summaries = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
        expect(summaries).toEqual([]);
      });
    }
  });
}
