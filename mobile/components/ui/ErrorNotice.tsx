import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyNotice } from './EmptyNotice';

export function ErrorNotice({ title, message, onRetry }: { title?: string; message?: string; onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <EmptyNotice
        icon="alert-triangle"
        tone="red"
        title={title ?? t('common.failed')}
        message={message}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    </View>
  );
}
