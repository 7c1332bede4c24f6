import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Leaves room for the field's error message. */
const BOTTOM_MARGIN = 48;

/** iOS does not scroll to the focused field when the keyboard shrinks its scroll view. */
export function useScrollToFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
  scrollOffsetRef: RefObject<number>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollRef.current?.getNativeScrollRef();
      // The screens beneath the focused one receive this event too.
      if (!input || !viewport?.contains(input)) return;

      const inputBounds = input.getBoundingClientRect();
      const viewportBounds = viewport.getBoundingClientRect();
      const hiddenHeight = inputBounds.bottom + BOTTOM_MARGIN - viewportBounds.bottom;
      const distance = Math.min(hiddenHeight, inputBounds.top - viewportBounds.top);
      if (distance > 0) scrollRef.current?.scrollTo({ y: scrollOffsetRef.current + distance });
    });
    return () => subscription.remove();
  }, [scrollRef, scrollOffsetRef]);
}
