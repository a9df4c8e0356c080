import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/layout';
import { goBack } from '@/services/goBack';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** The small accent line above the title. */
  overline?: string;
  /** `true` goes back; a function replaces that. */
  back?: boolean | (() => void);
  /** Round buttons at the right. */
  actions?: ReactNode;
  onTitlePress?: () => void;
  /** Says what pressing the title does. */
  titleActionLabel?: string;
}

export function Header({ title, overline, back, actions, onTitlePress, titleActionLabel }: HeaderProps) {
  const { t } = useTranslation();
  const titles = (
    <>
      {overline ? (
        <Text variant="overline" tone="accent" numberOfLines={1}>
          {overline}
        </Text>
      ) : null}
      <View style={styles.titleLine}>
        <Text
          role="heading"
          variant={back ? 'title' : 'display'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" size={18} tone="quiet" />}
      </View>
    </>
  );
  return (
    <View style={styles.header}>
      {back && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={back === true ? goBack : back}
          style={styles.back}
        />
      )}
      {onTitlePress ? (
        <Tappable
          feedback="dim"
          aria-label={titleActionLabel ? `${title}, ${titleActionLabel}` : title}
          onPress={onTitlePress}
          style={styles.titles}
        >
          {titles}
        </Tappable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: size.gutter,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  back: { marginRight: space.xs },
  titles: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flexShrink: 1 },
});
