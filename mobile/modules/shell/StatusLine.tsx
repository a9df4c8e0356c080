import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';

/** One quiet line under the screen. It is absent while all is well, and while an edit is merely on its way. */
export function StatusLine() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { engine } = useSession();
  const { online, waiting, signedOut, full } = useObservable(engine.status);
  const refused = useObservable(engine.outbox.notSaved).length;
  const problems = [
    signedOut && t('sync.signedOut'),
    !online && t('sync.offline'),
    full && t(`sync.full_${full}`),
    refused > 0 && t('sync.notSavedCount', { count: refused }),
  ].filter(Boolean);
  if (problems.length === 0) return null;

  function act() {
    if (signedOut) router.navigate('/sign-in');
    else if (refused > 0) router.navigate('/not-saved');
    else engine.wake();
  }
  return (
    <Tappable
      feedback="dim"
      onPress={act}
      hitSlop={space.sm}
      style={[styles.line, { paddingBottom: bottom + space.sm }]}
    >
      <Text variant="caption" tone="amber" center aria-live="polite">
        {[...problems, waiting > 0 && t('sync.waiting', { count: waiting })].filter(Boolean).join(' · ')}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((theme) => ({ line: { backgroundColor: theme.tints.amber, padding: space.sm } }));
