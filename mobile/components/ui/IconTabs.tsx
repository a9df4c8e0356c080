import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { NewsDot } from './NewsDot';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface IconTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; icon: IconName; dot?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Spreads over the width, and scrolls sideways where the labels do not fit. */
export function IconTabs<Value extends string>({ tabs, value, onChange }: IconTabsProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View role="tablist" style={styles.list}>
          {tabs.map((tab) => {
            const current = tab.value === value;
            const tone = current ? 'accent' : 'quiet';
            return (
              <Tappable
                key={tab.value}
                role="tab"
                aria-selected={current}
                aria-label={tab.dot ? t('common.hasNews', { name: tab.label }) : tab.label}
                feedback="dim"
                onPress={() => onChange(tab.value)}
                style={[styles.tab, current && styles.current]}
              >
                <View>
                  <Icon name={tab.icon} tone={tone} />
                  {tab.dot && <NewsDot style={styles.dot} />}
                </View>
                <Text variant="caption" weight={current ? 'bold' : 'medium'} tone={tone}>
                  {tab.label}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, size }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.outline },
  content: { flexGrow: 1, paddingHorizontal: space.xs },
  list: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    minWidth: size.target,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.accent },
  dot: { position: 'absolute', top: -3, right: -9 },
}));
