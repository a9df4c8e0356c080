import { Platform } from 'react-native';

interface KeyPress {
  key: string;
  target: unknown;
  currentTarget: unknown;
  preventDefault: () => void;
}

/** Props that run a handler for each named key while the element itself has focus. Empty on phones. */
export function webKeys(handlers: Record<string, (() => void) | undefined>): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyPress) {
      const handle = handlers[event.key];
      if (!handle || event.target !== event.currentTarget) return;
      event.preventDefault();
      handle();
    },
  };
}
