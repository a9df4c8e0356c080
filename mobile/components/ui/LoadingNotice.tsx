import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

export function LoadingNotice({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.box}>
      <ActivityIndicator aria-label={message ?? t('common.loading')} color={colors.accent} />
      {message ? (
        <Text variant="detail" tone="quiet" center>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xxxl },
});
