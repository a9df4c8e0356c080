import { createContext, useContext, useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { size } from '@/constants/layout';
import { haptics } from '@/services/haptics';
import { springTo } from '@/services/motion';
import { Icon } from './Icon';
import { RowDrag, shiftOf } from './RowDrag';
import { webKeys } from './webKeys';

// FlashList does not redraw a row whose index changed, so rows look their index up by key.
export const ReorderContext = createContext({
  drag: new RowDrag(),
  keys: [] as string[],
  onMove: (_fromIndex: number, _toIndex: number) => {},
});

/** Steps aside for the lifted row, or leaves a gap while it is the lifted row. */
export function ReorderRow({ rowKey, children }: { rowKey: string; children: ReactNode }) {
  const { drag, keys } = useContext(ReorderContext);
  const index = keys.indexOf(rowKey);
  const shift = useSyncExternalStore(drag.lift.subscribe, () => shiftOf(index, drag.lift.get()));
  const lifted = useSyncExternalStore(drag.lift.subscribe, () => drag.lift.get()?.from === index);
  const [translateY] = useState(() => new Animated.Value(0));

  useLayoutEffect(() => {
    if (drag.lift.get()) springTo(translateY, shift);
    else translateY.setValue(0);
  }, [drag, shift, translateY]);

  return <Animated.View style={[{ transform: [{ translateY }] }, lifted && styles.gap]}>{children}</Animated.View>;
}

export function Grip({ active }: { active?: boolean }) {
  return (
    <View style={styles.grip}>
      <Icon name="menu" size={18} tone={active ? 'accent' : 'quiet'} />
    </View>
  );
}

export function ReorderHandle({ rowKey, name }: { rowKey: string; name: string }) {
  const { t } = useTranslation();
  const { drag, keys, onMove } = useContext(ReorderContext);
  const index = keys.indexOf(rowKey);

  function step(by: number) {
    const to = index + by;
    if (to < 0 || to >= keys.length) return;
    onMove(index, to);
    AccessibilityInfo.announceForAccessibility(t('common.reorder.moved', { position: to + 1, total: keys.length }));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onStart(() => drag.start(index))
    .onUpdate((event) => drag.move(event.translationY))
    .onEnd((_event, completed) => {
      const lift = drag.finish();
      if (!completed || !lift || lift.from === lift.to) return;
      haptics.medium();
      onMove(lift.from, lift.to);
    });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="button"
        tabIndex={0}
        aria-label={t('common.reorder.handle', { name })}
        accessibilityActions={[
          { name: 'moveUp', label: t('common.reorder.up') },
          { name: 'moveDown', label: t('common.reorder.down') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        {...webKeys({ ArrowUp: () => step(-1), ArrowDown: () => step(1) })}
        style={styles.handle}
      >
        <Grip />
      </View>
    </GestureDetector>
  );
}

const grabCursor: object = Platform.OS === 'web' ? { cursor: 'grab' } : {};

const styles = StyleSheet.create({
  gap: { opacity: 0 },
  handle: grabCursor,
  grip: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
});
