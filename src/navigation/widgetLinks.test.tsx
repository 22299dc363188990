import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';
import { openLink, setLaunchLink } from '../../test/systemEvents';
import { pressButton } from '../../test/userActions';

function countMountedElements(testID) {
  return screen.queryAllByTestId(testID, { includeHiddenElements: true }).length;
}

describe.each([
  { url: 'teduh://location', text: 'Your location' },
  { url: 'teduh://counter', text: 'Tap anywhere to count' },
  { url: 'teduh://settings/widget', text: 'Counter widget' },
])('$url', ({ url, text }) => {
  test('opens on a cold start, above one Home', async () => {
    setLaunchLink(url);

    await renderApp({ hasWidgets: true });

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(countMountedElements('home-start')).toBe(1);
  });

  test('opens from Home', async () => {
    await renderApp({ hasWidgets: true });

    await openLink(url);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('opens from another screen without a second Home', async () => {
    await renderApp({ hasWidgets: true });
    await pressButton('Calendar');

    await openLink(url);

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(countMountedElements('home-start')).toBe(1);
  });

  test('adds no second copy when it is opened twice', async () => {
    await renderApp({ hasWidgets: true });

    await openLink(url);
    await openLink(url);

    expect(screen.getAllByText(text, { includeHiddenElements: true })).toHaveLength(1);
  });
});

test('teduh://settings/widget adds no second Settings while About is open', async () => {
  await renderApp({ hasWidgets: true });
  await pressButton('Settings');
  await pressButton('About Teduh');

  await openLink('teduh://settings/widget');

  expect(countMountedElements('settings-reset-all')).toBe(1);
});

test('Back leads to Home after a cold start on the counter', async () => {
  setLaunchLink('teduh://counter');
  await renderApp({ hasWidgets: true });

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('an unknown link opens Home', async () => {
  setLaunchLink('teduh://no/such/screen');

  await renderApp({ hasWidgets: true });

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
