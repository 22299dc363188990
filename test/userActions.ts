import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

type Element = ReturnType<typeof screen.getByRole>;
type Name = string | RegExp;

// Long enough for the batches of the prayer cache, each of which waits for a timer.
const SAVE_DURATION_MS = 20;

export async function pressElement(element: Element): Promise<void> {
  fireEvent.press(element);
  await advanceTime(SAVE_DURATION_MS);
}

export async function pressButton(name: Name): Promise<void> {
  await pressElement(screen.getByRole('button', { name }));
}

export async function selectRadio(name: Name): Promise<void> {
  await pressElement(screen.getByRole('radio', { name }));
}

export async function toggleSwitch(name: Name): Promise<void> {
  await pressElement(screen.getByRole('switch', { name }));
}

/** The confirming button is found by test ID, because it shares its name with the opening one. */
export async function acceptConfirmation(): Promise<void> {
  await pressElement(screen.getByTestId('confirm-accept'));
}

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Performs `actionName` on the button called `name`, as a screen reader does. */
export async function performAction(name: Name, actionName: string = 'activate'): Promise<void> {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

async function fireGesture(testID: string): Promise<void> {
  act(() => fireGestureHandler(getByGestureTestId(testID)));
  await advanceTime();
}

export async function tapCard(itemId: string): Promise<void> {
  await fireGesture(`item-tap-${itemId}`);
}

export async function longPressCard(itemId: string): Promise<void> {
  await fireGesture(`item-long-press-${itemId}`);
}
