import { fireEvent, screen } from '@testing-library/react-native';

import { recordRenders } from '../../../test/recordRenders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { seedCounts } from '../../../test/seeds';
import { pressButton, selectRadio, tapCard } from '../../../test/userActions';
import { bundledContent } from '../../data/bundledContent';

const MORNING_ITEMS = bundledContent.getLitany().filter(item => item.collection === 'morning');

async function openFullLitany(doneCount) {
  const counts = MORNING_ITEMS.slice(0, doneCount).map(item => [item.id, item.target]);
  await renderApp({
    content: bundledContent,
    seed: seedCounts(Object.fromEntries(counts), 'full'),
  });
  await selectRadio('Full');
  await pressButton(/^(Start|Continue)$/);
}

function listMountedIndexes() {
  return screen
    .getAllByTestId(/^item-card-/)
    .map(card => MORNING_ITEMS.findIndex(item => card.props.testID === `item-card-${item.id}`));
}

async function layOutCards() {
  for (const card of screen.getAllByTestId(/^item-card-/)) {
    fireEvent(card, 'layout', { nativeEvent: { layout: { height: 500 } } });
  }
  await advanceTime(20);
}

describe('mounting', () => {
  test('starts with the first three cards of a new session', async () => {
    await openFullLitany(0);

    expect(listMountedIndexes()).toEqual([0, 1, 2]);
  });

  test('starts with three cards from the first unfinished item', async () => {
    await openFullLitany(36);

    expect(listMountedIndexes()).toEqual([36, 37, 38]);
  });

  test('adds cards on both sides after the first layout', async () => {
    await openFullLitany(36);

    await layOutCards();

    expect(listMountedIndexes()).toEqual([34, 35, 36, 37, 38, 39, 40]);
  });
});

describe('a tap that finishes no item', () => {
  const ITEM_ID = 'morning-tasbih-tahmid-tahlil-takbir';

  describe.each([
    { name: 'the first tap', earlierTapCount: 0, addCount: () => tapCard(ITEM_ID) },
    { name: 'a later tap', earlierTapCount: 1, addCount: () => tapCard(ITEM_ID) },
    {
      name: 'the first press of the count button',
      earlierTapCount: 0,
      addCount: () => pressButton(/Tap to count$/),
    },
    {
      name: 'the first tap on another card',
      earlierTapCount: 0,
      addCount: () => tapCard('morning-tahlil'),
    },
  ])('$name', ({ earlierTapCount, addCount }) => {
    async function recordTap() {
      await openFullLitany(36);
      for (let index = 0; index < earlierTapCount; index += 1) {
        await addCount();
      }
      return recordRenders(addCount);
    }

    test('renders at most 6 components', async () => {
      const names = await recordTap();

      expect(names).toContain('CountChip');
      expect(names.length).toBeLessThanOrEqual(6);
    });

    test('renders one chip, no card and no verse', async () => {
      const names = await recordTap();

      const cardParts = ['CountChip', 'ItemCard', 'VerseList', 'ArabicText'];
      expect(names.filter(name => cardParts.includes(name))).toEqual(['CountChip']);
    });
  });
});
