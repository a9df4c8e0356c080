import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useObservable } from '@/hooks/useObservable';
import { makeStyles } from '@/hooks/useTheme';
import { openQuestion } from '@/services/confirm';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';

/** Draws the question that `confirm()` is waiting on. */
export function ConfirmHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useObservable(openQuestion);
  if (!question) return null;

  const cancel = () => question.answer(false);
  return (
    <Overlay role="alertdialog" label={question.title} onDismiss={cancel}>
      <Scrim onPress={cancel} />
      <View style={styles.centre}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="heading">
            {question.title}
          </Text>
          {question.message ? <Text tone="quiet">{question.message}</Text> : null}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={cancel}
              style={styles.button}
            />
            <Button
              variant={question.danger ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => question.answer(true)}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ panel, shadows, space, radius }) => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl, pointerEvents: 'box-none' },
  dialog: {
    ...panel,
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
  content: { gap: space.sm, padding: space.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
  button: { flexGrow: 1, minWidth: '45%' },
}));
