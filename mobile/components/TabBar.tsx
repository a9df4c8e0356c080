import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size } from '@/constants/layout';
import { useObservable } from '@/hooks/useObservable';
import { tabBarHiders } from '@/hooks/useTabBar';
import { haptics } from '@/services/haptics';
import type { BottomTabBarProps } from './navigation';
import { FloatingBar } from './ui/FloatingBar';
import { Icon } from './ui/Icon';
import { IconButton } from './ui/IconButton';
import { useKeyboardHeight } from './ui/keyboard';
import { Tappable } from './ui/Tappable';
import { Text } from './ui/Text';

const tabs = [
  { route: 'index', name: 'today', icon: 'sun' },
  { route: 'boards', name: 'boards', icon: 'trello' },
  { route: 'search', name: 'search', icon: 'search' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

export function TabBar({
  state,
  navigation,
  onAdd,
}: Pick<BottomTabBarProps, 'state' | 'navigation'> & { onAdd: () => void }) {
  const { t } = useTranslation();
  const hidden = useObservable(tabBarHiders) > 0;
  const typing = useKeyboardHeight() > 0;
  if (hidden || typing) return null;

  function renderTab(tab: (typeof tabs)[number]) {
    const route = state.routes.find((candidate) => candidate.name === tab.route);
    const current = route === state.routes[state.index];
    const tone = current ? 'accent' : 'quiet';
    function open() {
      const event = navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      if (current || event.defaultPrevented) return;
      haptics.light();
      navigation.navigate(tab.route, route?.params);
    }
    return (
      <Tappable key={tab.route} role="tab" aria-selected={current} onPress={open} style={styles.tab}>
        <Icon name={tab.icon} size={22} tone={tone} />
        <Text
          variant="caption"
          weight={current ? 'bold' : 'medium'}
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {t(`common.tabs.${tab.name}`)}
        </Text>
      </Tappable>
    );
  }

  // A tab list may hold only tabs, so the add button lies over a gap in it.
  return (
    <FloatingBar role="navigation" style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        <View style={styles.half}>{tabs.slice(0, 2).map(renderTab)}</View>
        <View style={styles.half}>{tabs.slice(2).map(renderTab)}</View>
      </View>
      <View style={styles.middle}>
        <IconButton icon="plus" variant="primary" label={t('common.tabs.newCard')} onPress={onAdd} />
      </View>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { maxWidth: 348 },
  tabs: { flex: 1, flexDirection: 'row', gap: size.control + 4 },
  half: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.target,
    minHeight: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  middle: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
