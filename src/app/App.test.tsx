import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

test('opens on Home at the first launch', async () => {
  await renderApp();

  expect(screen.getByTestId('home-session-title')).toHaveTextContent('Morning');
});
