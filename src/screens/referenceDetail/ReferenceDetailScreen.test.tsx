import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { smallContent } from '../../../test/smallContent';
import { pressButton, selectRadio } from '../../../test/userActions';
import { bundledContent } from '../../data/bundledContent';

async function openTopic(name = /^Qunut/, content = smallContent) {
  await renderApp({ content });
  await pressButton('Reference');
  await pressButton(name);
}

test('shows the instructions and the wording of the default choice', async () => {
  await openTopic();

  expect(screen.getByText('Stand.')).toBeOnTheScreen();
  expect(screen.getByText('Singular in English')).toBeOnTheScreen();
});

test('changes the wording with the choice', async () => {
  await openTopic();

  await selectRadio('Imam');

  expect(screen.getByText('Plural in English')).toBeOnTheScreen();
  expect(screen.queryByText('Singular in English')).toBeNull();
});

test('labels a repeated and optional step', async () => {
  await openTopic();

  expect(screen.getByText('3 times')).toBeOnTheScreen();
  expect(screen.getByText('Optional')).toBeOnTheScreen();
});

test('has no counting control', async () => {
  await openTopic();

  const labels = screen.getAllByRole('button').map(button => button.props.accessibilityLabel);
  expect(labels).toEqual(['Back', 'Text']);
});

test('applies the Arabic size of the text sheet', async () => {
  await openTopic();

  await pressButton('Text');
  await pressButton('Decrease Arabic size');

  expect(screen.getByText('نص')).toHaveStyle({ fontSize: 26 });
});

describe('section bar', () => {
  test('is absent from a short topic', async () => {
    await openTopic();

    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('has a tab for each section of a long topic', async () => {
    await openTopic(/^Funeral prayer/, bundledContent);

    expect(screen.getAllByRole('tab')).toHaveLength(5);
    expect(screen.getByRole('tab', { name: 'Position and intention' })).toBeSelected();
  });
});
