import { useEffect, useLayoutEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

const elementOf = (view: RefObject<View | null>) => view.current as unknown as HTMLElement | null;

/** Keeps the Tab key out of a covered view. */
export function useCovered(view: RefObject<View | null>, covered: boolean): void {
  useLayoutEffect(() => {
    elementOf(view)?.toggleAttribute('inert', covered);
  }, [view, covered]);
}

/** Moves focus into the layer and back out again, and gives the top layer the Escape key. */
export function useModalLayer(view: RefObject<View | null>, onTop: boolean, onDismiss: () => void): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const layer = elementOf(view);
    layer?.setAttribute('tabindex', '-1');
    if (!layer?.contains(document.activeElement)) layer?.focus({ preventScroll: true });
    return () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, [view, opener]);

  useEffect(() => {
    if (!onTop) return;
    const dismissOnEscape = (event: KeyboardEvent) => {
      if (event.key === 'Escape' && !event.repeat && !event.isComposing) onDismiss();
    };
    // In the capture phase, because text inputs stop key events from bubbling.
    document.addEventListener('keydown', dismissOnEscape, true);
    return () => document.removeEventListener('keydown', dismissOnEscape, true);
  }, [onTop, onDismiss]);
}
