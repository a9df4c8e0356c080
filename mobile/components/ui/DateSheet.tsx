import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/hooks/useToday';
import { Button } from './Button';
import { LoadingNotice } from './LoadingNotice';
import type { MonthPickerProps } from './MonthPicker';
import { Sheet } from './Sheet';

const MonthPicker = lazy(() => import('./MonthPicker'));

interface DateSheetProps extends MonthPickerProps {
  title: string;
  /** Adds a Clear button. */
  onClear?: () => void;
  onClose: () => void;
}

/** Closes first and then reports the day, so that the caller can go on to ask for another. */
export function DateSheet({ title, onChange, onClear, onClose, ...picker }: DateSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const todayAllowed = today >= (picker.min ?? today) && today <= (picker.max ?? today);

  function pick(day: string) {
    onClose();
    onChange(day);
  }
  function clear() {
    onClose();
    onClear?.();
  }

  const footer = (
    <>
      {onClear && <Button grow variant="secondary" label={t('common.clear')} onPress={clear} />}
      <Button grow variant="soft" label={t('common.today')} disabled={!todayAllowed} onPress={() => pick(today)} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <View style={styles.month}>
        <Suspense fallback={<LoadingNotice />}>
          <MonthPicker {...picker} onChange={pick} />
        </Suspense>
      </View>
    </Sheet>
  );
}

// Tall enough for six weeks, so that the sheet holds still while the calendar loads and between months.
const styles = StyleSheet.create({ month: { minHeight: 344 } });
