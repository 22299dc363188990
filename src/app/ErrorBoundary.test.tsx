import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';
import { smallContent } from '../../test/smallContent';
import { pressButton } from '../../test/userActions';

async function crashReferenceList() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getReferenceTopics = () => {
    throw new Error('Reference content is unreadable');
  };
  await renderApp({ content: { ...smallContent, getReferenceTopics } });
  await pressButton('Reference');
}

afterEach(() => jest.mocked(console.error).mockRestore());

test('shows a failure screen when a screen throws', async () => {
  await crashReferenceList();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('does not offer to start afresh', async () => {
  await crashReferenceList();

  expect(screen.queryByRole('button', { name: 'Start afresh' })).toBeNull();
});

test('returns to Home on Try again', async () => {
  await crashReferenceList();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
