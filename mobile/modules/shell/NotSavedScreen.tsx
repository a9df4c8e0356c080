import { Refusal } from '@cards/domain/refusal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';
import { copyText } from '@/services/clipboard';
import { failureText } from '@/services/refusals';
import { typedTextOf } from '@/services/sync/notSaved';

export function NotSavedScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { notSaved } = useSession().engine.outbox;
  const refused = useObservable(notSaved);
  return (
    <Screen scroll header={<Header back title={t('sync.notSaved')} />}>
      {refused.length === 0 && <EmptyNotice icon="check" title={t('sync.nothingRefused')} />}
      {refused.map(({ command, refusal }) => (
        <View key={command.id} style={styles.entry}>
          {command.cardTitle && <Text variant="strong">{command.cardTitle}</Text>}
          <Text variant="detail" tone="red">
            {failureText(Refusal.from(refusal))}
          </Text>
          <Text>{typedTextOf(command)}</Text>
          <Row gap="sm">
            <Button grow variant="soft" label={t('sync.copy')} onPress={() => void copyText(typedTextOf(command))} />
            <Button
              grow
              variant="secondary"
              label={t('sync.discard')}
              onPress={() => void notSaved.discard(command.id)}
            />
          </Row>
        </View>
      ))}
    </Screen>
  );
}

const useStyles = makeStyles(({ panel, space }) => ({ entry: { ...panel, padding: space.lg, gap: space.sm } }));
