import { Platform, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { size, space } from '@/constants/layout';
import { useFloatingOffset } from '@/hooks/useTabBar';
import { makeStyles } from '@/hooks/useTheme';
import { hideToast, type ToastOptions } from '@/services/toast';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const marks = {
  success: { name: 'check-circle', tone: 'green' },
  warning: { name: 'alert-circle', tone: 'amber' },
  error: { name: 'alert-triangle', tone: 'red' },
} as const;

// The library keeps a hidden toast mounted, where a screen reader or the Tab key would still find it.
const config: ToastConfig = {
  notice: ({ isVisible, props }) => (isVisible ? <Notice {...(props as ToastOptions)} /> : null),
};

export function ToastHost() {
  return (
    <Toast
      config={config}
      type="notice"
      position="bottom"
      bottomOffset={useFloatingOffset() + size.tabBar + space.md}
    />
  );
}

function Notice({ message, actionLabel, onAction, tone = 'neutral' }: ToastOptions) {
  const styles = useStyles();
  function act() {
    hideToast();
    onAction?.();
  }
  return (
    <View style={styles.margins}>
      <View role={Platform.OS === 'web' ? 'alert' : undefined} style={styles.toast}>
        {tone !== 'neutral' && <Icon {...marks[tone]} size={18} />}
        <Text variant="detail" weight="medium" style={styles.message}>
          {message}
        </Text>
        {actionLabel ? (
          <Button variant="plain" compact label={actionLabel} onPress={act} style={styles.action} />
        ) : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ panel, colors, scheme, shadows }) => ({
  margins: { width: '100%', maxWidth: 480, paddingHorizontal: size.gutter, pointerEvents: 'box-none' },
  toast: {
    ...panel,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: scheme === 'dark' ? colors.inset : colors.surface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '50%' },
}));
