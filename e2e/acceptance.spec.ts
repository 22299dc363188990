import { changeArabicSize, navigateBack, openApp, TODAY } from './app';
import { expectCount, openCounter } from './counter';
import { expect, test } from './fixtures';
import {
  buildProgressSql,
  expectLandedOn,
  finishItem,
  getCard,
  getCardPoint,
  getChip,
  getItems,
  getItemsBefore,
  getList,
  openReader,
} from './reader';
import { openTopic } from './reference';
import { scrollBy } from './scrolling';

const TOPIC_IDS = [
  'funeral-prayer',
  'dua-after-adhan',
  'qunut',
  'wirid-after-prayer',
  'eid-takbir',
  'tarawih',
];

test('shows the short morning session with nothing done on a fresh install at 07:00', async ({
  page,
}) => {
  await openApp(page, { time: '2027-03-05T07:00' });

  await expect(page.getByTestId('home-session-title')).toHaveText('Morning');
  await expect(page.getByTestId('home-version-short')).toBeChecked();
  await expect(page.getByTestId('home-progress')).toHaveText('0 of 31 done');
});

test('shows the evening session of the 4th at 01:00 on the 5th', async ({ page }) => {
  await openApp(page, { time: '2027-03-05T01:00' });

  await expect(page.getByTestId('home-session-title')).toHaveText('Evening');
  await expect(page.getByTestId('home-date')).toHaveText('Thursday, 4 March');
});

test('marks an item done at its target and scrolls to the next item', async ({ page }) => {
  const doneItems = getItemsBefore('morning-al-ikhlas', 'short');
  await openApp(page, { sql: [buildProgressSql(doneItems, 'short')] });
  await openReader(page);

  await finishItem(page, 'morning-al-ikhlas', 3);

  await expect(getChip(page, 'morning-al-ikhlas')).toHaveText('3 / 3');
  await expect(page.getByRole('button', { name: 'Al-Ikhlas, Done' })).toBeAttached();
  await expectLandedOn(page, 'morning-al-falaq');
});

test('keeps the count at the target when a finished item is tapped', async ({ page, touch }) => {
  await openApp(page);
  await openReader(page);
  await finishItem(page, 'morning-istiadhah', 1);
  await expectLandedOn(page, 'morning-al-fatihah');
  await scrollBy(getList(page), -1000);

  await touch.tap(await getCardPoint(page, 'morning-istiadhah'));

  await expect(getChip(page, 'morning-istiadhah')).toHaveText('1 / 1');
  // The chip cannot show a count above the target. One undo reaches 0 only if none was stored.
  await page.getByTestId('recitation-undo').tap();
  await expect(getChip(page, 'morning-istiadhah')).toHaveText('0 / 1');
  await expect(page.getByTestId('recitation-undo')).toBeDisabled();
});

test('shows the same counts after a restart', async ({ page }) => {
  await openApp(page);
  await openReader(page);
  for (const item of getItems('morning', 'short').slice(0, 4)) {
    await expectLandedOn(page, item.id);
    await finishItem(page, item.id, item.target);
  }

  await page.reload();

  await expect(page.getByTestId('home-progress')).toHaveText('4 of 31 done');
  await openReader(page);
  const chipTexts = await page.getByTestId(/^item-count-/).allTextContents();
  expect(chipTexts.slice(0, 5)).toEqual(['1 / 1', '1 / 1', '1 / 1', '1 / 1', '0 / 1']);
});

test('records a completion on the sheet, the badge and the calendar', async ({ page }) => {
  const doneItems = getItemsBefore('morning-dua-rabitah', 'short');
  await openApp(page, { sql: [buildProgressSql(doneItems, 'short')] });
  await openReader(page);

  await finishItem(page, 'morning-dua-rabitah', 1);

  await expect(page.getByTestId('completion-sheet')).toContainText('Morning complete');
  await expect(page.getByTestId('completion-sheet')).toContainText('First session');
  await page.getByTestId('completion-close').tap();
  await page.getByTestId('home-open-achievements').tap();
  await expect(page.getByTestId('achievement-first-session')).toHaveAccessibleName(
    /Earned on 5 Mar/,
  );
  await navigateBack(page);
  await page.getByTestId('home-open-calendar').tap();
  await expect(page.getByTestId(`calendar-day-${TODAY}`)).toHaveAccessibleName(
    /morning completed$/,
  );
  const transparent = 'rgba(0, 0, 0, 0)';
  await expect(page.getByTestId(`calendar-morning-${TODAY}`)).not.toHaveCSS(
    'background-color',
    transparent,
  );
  await expect(page.getByTestId(`calendar-evening-${TODAY}`)).toHaveCSS(
    'background-color',
    transparent,
  );
});

test('follows each Arabic verse with its transliteration and translation', async ({ page }) => {
  const { verses } = getItems('morning', 'short').find(item => item.id === 'morning-al-fatihah')!;
  await openApp(page);

  await openReader(page);

  const lines = getCard(page, 'morning-al-fatihah').getByTestId(
    /^(arabic|translit|translation)-text$/,
  );
  await expect(lines).toHaveCount(21);
  await expect(lines).toContainText(
    verses.flatMap(verse => [verse.arabic, verse.translit, verse.translation.en]),
  );
});

test('ends a round after 33 counter taps and flashes on every tap', async ({ page, touch }) => {
  const flash = page.getByTestId('counter-flash');
  // A paused clock holds each frame of the flash, which a slow machine could otherwise skip.
  await page.clock.install();
  await openApp(page);
  await openCounter(page);
  await page.getByTestId('counter-open-target').tap();
  await page.getByTestId('counter-target-input').fill('33');
  await page.getByTestId('counter-target-save').tap();
  await expect(page.getByTestId('counter-target-sheet')).toBeHidden();
  await page.clock.pauseAt(Date.now() + 60_000);

  for (let tapCount = 1; tapCount <= 33; tapCount++) {
    await touch.tap({ x: 195, y: 200 });
    await page.clock.runFor(48);
    await expect(flash).not.toHaveCSS('opacity', '0');
    await page.clock.runFor(160);
    await expect(flash).toHaveCSS('opacity', '0');
  }

  await expectCount(page, 0);
  await expect(page.getByTestId('counter-rounds')).toHaveText('Rounds: 1');
});

test('changes labels and translations to Malay immediately', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('home-open-settings').tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await page.getByTestId('settings-language-ms').tap();

  await expect(page.getByRole('heading', { name: 'Tetapan' })).toBeVisible();
  await navigateBack(page);
  await expect(page.getByTestId('home-session-title')).toHaveText('Pagi');
  await openReader(page);
  await expect(getCard(page, 'morning-istiadhah')).toContainText('Aku berlindung kepada Allah');
});

test('renders Arabic at the chosen size in Recitation and Reference', async ({ page }) => {
  const getArabicSizes = () =>
    page
      .getByTestId('arabic-text')
      .evaluateAll(nodes => [...new Set(nodes.map(node => getComputedStyle(node).fontSize))]);
  await openApp(page);
  await page.getByTestId('home-open-settings').tap();

  await changeArabicSize(page, 28, 36);

  await navigateBack(page);
  await openReader(page);
  await expect.poll(getArabicSizes).toEqual(['36px']);
  await navigateBack(page);
  await openTopic(page, 'qunut');
  await expect.poll(getArabicSizes).toEqual(['36px']);
});

test('loads a recitation and all six topics offline, with no request', async ({
  page,
  context,
}) => {
  await openApp(page);
  const requestUrls: string[] = [];
  context.on('request', request => requestUrls.push(request.url()));
  await context.setOffline(true);

  await openReader(page, 'full');
  await finishItem(page, 'morning-istiadhah', 1);
  await navigateBack(page);
  await page.getByTestId('home-open-reference').tap();
  for (const topicId of TOPIC_IDS) {
    await page.getByTestId(`reference-topic-${topicId}`).tap();
    await expect(
      page.getByTestId('reference-steps').getByTestId('arabic-text').first(),
    ).toBeVisible();
    await navigateBack(page);
  }

  expect(requestUrls).toEqual([]);
});

test('shows a prompt and no prayer times when location permission is denied', async ({
  page,
  context,
}) => {
  // Chromium denies every permission that is absent from the list.
  await context.grantPermissions([]);
  await openApp(page);
  await page.getByTestId('home-set-location').tap();

  await page.getByTestId('location-use-device').tap();

  await expect(page.getByTestId('location-failure')).toContainText(
    'Location access was not allowed',
  );
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('location-sheet')).toBeHidden();
  await expect(page.getByTestId('home-set-location')).toContainText(
    'Set your location to see them',
  );
  await expect(page.getByTestId(/^prayer-time-/)).toHaveCount(0);
});
