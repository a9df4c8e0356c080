import BottomSheet, { BottomSheetView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { useKeyboardHeight } from './keyboard';
import { Scrim } from './Scrim';
import type { SheetProps } from './Sheet';
import { Text } from './Text';

const HANDLE_HEIGHT = 72;
const SLIDE = { duration: 220 };
const FULL_HEIGHT = ['100%'];

// The library remounts a handle whose component changes, so the title reaches it through context.
const HandleContext = createContext({ title: '', onClose: () => {} });

/**
 * Only the handle and title drag the sheet, and its frame ends where the keyboard starts. That lets ordinary lists
 * and inputs work inside it, on phones and in a browser, where the library's own input throws.
 */
export function SheetPanel({ title, onClose, footer, tall, dirty, children }: SheetProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const top = insets.top + space.xxxl;
  const side = Math.max((window.width - size.column) / 2, 0);
  const paddingBottom = keyboard > 0 ? space.md : Math.max(insets.bottom, space.lg);
  const maxHeight = window.height - top - keyboard - HANDLE_HEIGHT;
  const footerRow = footer ? (
    <View style={[styles.footer, tall && styles.footerBar, { paddingBottom }]}>{footer}</View>
  ) : null;

  return (
    <HandleContext value={{ title, onClose }}>
      <Scrim onPress={onClose} />
      <View style={[styles.frame, { top, bottom: keyboard, left: side, right: side }]}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          snapPoints={tall ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!tall}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          enablePanDownToClose={!dirty}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={onClose}
        >
          {tall ? (
            <View style={[styles.fill, !footer && keyboard === 0 && { paddingBottom: insets.bottom }]}>
              <View style={styles.fill}>{children}</View>
              {footerRow}
            </View>
          ) : (
            <BottomSheetView style={{ maxHeight }}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
              >
                {children}
              </ScrollView>
              {footerRow}
            </BottomSheetView>
          )}
        </BottomSheet>
      </View>
    </HandleContext>
  );
}

function Handle() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, onClose } = useContext(HandleContext);
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
      <View style={styles.titleRow}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.fill}
        >
          {title}
        </Text>
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { position: 'absolute', pointerEvents: 'box-none' },
  fill: { flex: 1 },
  background: {
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
  },
  handle: { height: HANDLE_HEIGHT, paddingHorizontal: size.gutter, paddingTop: space.sm },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.quiet,
    opacity: 0.4,
  },
  titleRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  content: { gap: space.md, paddingHorizontal: size.gutter, paddingBottom: space.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: size.gutter,
    paddingTop: space.md,
  },
  footerBar: { borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
}));
