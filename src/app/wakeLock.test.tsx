import { renderApp } from '../../test/renderApp';
import { openLink } from '../../test/systemEvents';
import { pressButton } from '../../test/userActions';

const READING_SCREENS = [
  { name: 'Recitation', buttons: ['Start'] },
  { name: 'Counter', buttons: ['Counter'] },
  { name: 'Reference detail', buttons: ['Reference', 'Qunut, Summary'] },
];

async function openScreen(buttons) {
  const services = await renderApp();
  for (const name of buttons) {
    await pressButton(name);
  }
  return services;
}

test.each(READING_SCREENS)('$name holds the wake lock', async ({ buttons }) => {
  const { wakeLock } = await openScreen(buttons);

  expect(wakeLock.acquire).toHaveBeenCalledTimes(1);
  expect(wakeLock.release).not.toHaveBeenCalled();
});

test.each(READING_SCREENS)('$name releases the wake lock on Back', async ({ buttons }) => {
  const { wakeLock } = await openScreen(buttons);

  await pressButton('Back');

  expect(wakeLock.release).toHaveBeenCalledTimes(1);
});

test.each([
  { name: 'Home', buttons: [] },
  { name: 'Calendar', buttons: ['Calendar'] },
  { name: 'Achievements', buttons: ['Achievements'] },
  { name: 'Reference list', buttons: ['Reference'] },
  { name: 'Settings', buttons: ['Settings'] },
  { name: 'About', buttons: ['Settings', 'About Teduh'] },
])('$name does not acquire the wake lock', async ({ buttons }) => {
  const { wakeLock } = await openScreen(buttons);

  expect(wakeLock.acquire).not.toHaveBeenCalled();
});

test('holds the wake lock when a widget opens the counter above the reader', async () => {
  const { wakeLock } = await renderApp({ hasWidgets: true });
  let isHeld = false;
  wakeLock.acquire.mockImplementation(() => (isHeld = true));
  wakeLock.release.mockImplementation(() => (isHeld = false));
  await pressButton('Start');

  await openLink('teduh://counter');

  expect(isHeld).toBe(true);
});
