import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useFloatingOffset } from '@/hooks/useTabBar';
import { makeStyles, useTheme } from '@/hooks/useTheme';

/** The capsule that floats over the bottom of a screen: the tab bar, or a bulk bar in its place. */
export function FloatingBar({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View style={[styles.dock, { bottom: useFloatingOffset() }]}>
      <View {...props} style={[styles.capsule, style]}>
        <View style={styles.backing}>
          {Platform.OS !== 'android' && <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />}
          <View style={styles.glass} />
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows, space, size }) => ({
  dock: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 420,
    minHeight: size.tabBar,
    paddingHorizontal: space.sm,
    borderRadius: size.tabBar / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    boxShadow: shadows.floating,
  },
  backing: { ...StyleSheet.absoluteFillObject, borderRadius: size.tabBar / 2, overflow: 'hidden' },
  // Android has no cheap blur.
  glass: {
    ...StyleSheet.absoluteFillObject,
    backgroundColor: Platform.OS === 'android' ? colors.surface : colors.glass,
  },
}));
