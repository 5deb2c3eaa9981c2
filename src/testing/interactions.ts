import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { advanceTime } from './renderApp';

type Name = string | RegExp;

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name: Name) => pressControl('button', name);
export const selectOption = (name: Name) => pressControl('radio', name);

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function chooseInstrument(name: string) {
  await pressButton(/, change$/);
  await selectOption(name);
}

// FlashList recycles its cells, so their order in the tree is not their order on screen.
function getOffsetTop(element): number {
  if (!element) return 0;
  const top = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style)?.top : 0;
  return (top ?? 0) + getOffsetTop(element.parent);
}

/** The texts that match `pattern`, from top to bottom. */
export function listTexts(pattern: RegExp) {
  return screen
    .queryAllByText(pattern)
    .sort((left, right) => getOffsetTop(left) - getOffsetTop(right))
    .map((text) => text.props.children);
}

export const listShopNames = () => listTexts(/ Döviz$/);
