import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { bundledContent } from '../../data/bundledContent';

test('lists the six topics', async () => {
  await renderApp({ content: bundledContent });

  await pressButton('Reference');

  expect(screen.getAllByTestId(/^reference-topic-/)).toHaveLength(6);
});

test.each([
  'Funeral prayer',
  'After the call to prayer',
  'Qunut',
  'After prayer',
  'Eid takbir',
  'Tarawih',
])('opens %s', async title => {
  await renderApp({ content: bundledContent });
  await pressButton('Reference');

  await pressButton(new RegExp(`^${title},`));

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});
