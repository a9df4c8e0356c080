import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Animated, View } from 'react-native';
import { size } from '@/constants/layout';
import { useObservable } from '@/hooks/useObservable';
import { makeStyles } from '@/hooks/useTheme';
import { Grip, ReorderContext, ReorderHandle, ReorderRow } from './ReorderRow';
import { RowDrag } from './RowDrag';

interface ReorderListProps<Item> extends Pick<FlashListProps<Item>, 'testID' | 'onScroll'> {
  data: readonly Item[];
  keyOf: (item: Item) => string;
  /** Names a row's handle for screen readers. */
  labelOf: (item: Item) => string;
  /** Place `handle` in the row. It is null while the list is disabled. */
  renderRow: (item: Item, handle: ReactNode) => ReactElement;
  /** `toIndex` is the row's index once it has moved. */
  onMove: (fromIndex: number, toIndex: number) => void;
  disabled?: boolean;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  ref?: Ref<FlashListRef<Item> | null>;
}

const KEEP_SCROLL_OFFSET = { disabled: true };

/** Fills its parent and brings its own gutters. Rows are recycled, so they should keep no state of their own. */
export function ReorderList<Item>({
  data,
  keyOf,
  labelOf,
  renderRow,
  onMove,
  disabled,
  header,
  footer,
  empty,
  ref,
  ...props
}: ReorderListProps<Item>) {
  const styles = useStyles();
  const list = useRef<FlashListRef<Item>>(null);
  const [drag] = useState(() => new RowDrag());
  const lift = useObservable(drag.lift);
  const lifted = lift && data[lift.from];
  const keys = data.map(keyOf);
  const order = keys.join();

  useImperativeHandle<FlashListRef<Item> | null, FlashListRef<Item> | null>(ref, () => list.current);
  useEffect(() => drag.attach(list.current));
  // If rows come or go during a drag, its indexes no longer mean the same rows: let go.
  useEffect(() => () => void drag.finish(), [drag, order]);

  return (
    <ReorderContext value={{ drag, keys, onMove }}>
      <View style={styles.frame}>
        <FlashList
          {...props}
          ref={list}
          data={data}
          keyExtractor={keyOf}
          renderItem={({ item }) => (
            <ReorderRow rowKey={keyOf(item)}>
              {renderRow(item, disabled ? null : <ReorderHandle rowKey={keyOf(item)} name={labelOf(item)} />)}
            </ReorderRow>
          )}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          ListEmptyComponent={empty}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        />
        {lifted ? (
          <Animated.View aria-hidden style={[styles.lifted, { transform: [{ translateY: drag.top }] }]}>
            {renderRow(lifted, <Grip active />)}
          </Animated.View>
        ) : null}
      </View>
    </ReorderContext>
  );
}

const useStyles = makeStyles(({ colors, shadows, space, radius }) => ({
  frame: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: size.gutter, paddingBottom: space.xxl },
  lifted: {
    position: 'absolute',
    top: 0,
    left: size.gutter,
    right: size.gutter,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
