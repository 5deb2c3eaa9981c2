import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Room between the focused field and the keyboard for the field's error and a footer.
const KEYBOARD_CLEARANCE = 130;

/** A scroll view that keeps the focused field above the keyboard. */
export function KeyboardAwareContainer(
  props: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}
