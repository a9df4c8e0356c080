import { useEffect, useState, type RefObject } from 'react';
import { BackHandler, Keyboard, TextInput, type View } from 'react-native';

/** Phones need nothing beyond `aria-hidden` to keep focus out of a covered view. */
export function useCovered(_view: RefObject<View | null>, _covered: boolean): void {}

/** Gives the top layer the back button, and puts away the keyboard of the field that it covers. */
export function useModalLayer(_view: RefObject<View | null>, onTop: boolean, onDismiss: () => void): void {
  const [coveredInput] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => {
    if (coveredInput && coveredInput === TextInput.State.currentlyFocusedInput()) Keyboard.dismiss();
  }, [coveredInput]);

  useEffect(() => {
    if (!onTop) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => listener.remove();
  }, [onTop, onDismiss]);
}
