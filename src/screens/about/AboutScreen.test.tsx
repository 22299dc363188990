import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

async function openAbout() {
  await renderApp();
  await pressButton('Settings');
  await pressButton('About Teduh');
}

test('shows the version', async () => {
  await openAbout();

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('shows the privacy statement', async () => {
  await openAbout();

  expect(screen.getByText(/^Teduh has no accounts, adverts or analytics/)).toBeOnTheScreen();
});

test('links to Tanzil, as its licence requires', async () => {
  await openAbout();

  await pressButton('Open tanzil.net');

  expect(Linking.openURL).toHaveBeenCalledWith('https://tanzil.net');
});

test('shows the open-source licences', async () => {
  await openAbout();

  await pressButton('Open-source licences');

  expect(screen.getByTestId('licences-sheet')).toHaveTextContent(/Permission is hereby granted/);
});
