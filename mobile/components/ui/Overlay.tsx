import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObservable } from '@/hooks/useObservable';
import { Observable } from '@/services/observable';
import { useCovered, useModalLayer } from './modalLayer';

interface OverlayProps {
  label: string;
  role?: 'dialog' | 'alertdialog';
  /** Escape, Android's back button and VoiceOver's scrub. */
  onDismiss: () => void;
  children: ReactNode;
}

const layers = new Observable<(OverlayProps & { id: string })[]>([]);

/**
 * Draws its children over the whole app, above any overlay that opened earlier. React Native's Modal would not do:
 * iOS shows only one of two siblings, and it hides toasts. Updates land in a layout effect, within the same event,
 * so an input whose state lives outside the overlay keeps every keystroke.
 */
export function Overlay(props: OverlayProps) {
  const id = useId();
  useLayoutEffect(() => {
    const open = layers.get();
    const layer = { ...props, id };
    layers.set(
      open.some((other) => other.id === id) ? open.map((other) => (other.id === id ? layer : other)) : [...open, layer],
    );
  }, [id, props]);
  useLayoutEffect(() => () => layers.set(layers.get().filter((layer) => layer.id !== id)), [id]);
  return null;
}

export function OverlayHost({ children }: { children: ReactNode }) {
  const open = useObservable(layers);
  const app = useRef<View>(null);
  const covered = open.length > 0;
  useCovered(app, covered);
  return (
    <>
      <View ref={app} collapsable={false} aria-hidden={covered} style={styles.app}>
        {children}
      </View>
      {open.map((layer, index) => (
        <Layer key={layer.id} {...layer} onTop={index === open.length - 1} />
      ))}
    </>
  );
}

function Layer({ label, role = 'dialog', onDismiss, onTop, children }: OverlayProps & { onTop: boolean }) {
  const view = useRef<View>(null);
  useCovered(view, !onTop);
  useModalLayer(view, onTop, onDismiss);
  return (
    <View
      ref={view}
      role={role}
      aria-label={label}
      aria-modal={onTop}
      aria-hidden={!onTop}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
