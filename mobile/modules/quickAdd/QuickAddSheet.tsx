import type { CalendarDate } from '@cards/domain/records';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { DateSheet } from '@/components/ui/DateSheet';
import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useSelect } from '@/hooks/useSelect';
import { useUserValue } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { perform } from '@/services/commands';
import { showToast } from '@/services/toast';
import { stageChoices } from '../boards/stages';

export interface QuickAddDefaults {
  date?: CalendarDate;
  stageId?: string;
}

export function QuickAddSheet({ defaults, onClose }: { defaults: QuickAddDefaults; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const stages = useSelect(stageChoices);
  const [lastStageId, setLastStageId] = useUserValue('lastStage', '');
  const [stageId, setStageId] = useState(defaults.stageId ?? lastStageId);
  const [date, setDate] = useState<CalendarDate | null>(defaults.date ?? today);
  const [choosing, setChoosing] = useState<'date' | 'stage'>();
  const stage = stages.find(({ value }) => value === stageId) ?? stages[0];
  const form = useFormik({
    initialValues: { title: '' },
    validationSchema: object({ title: string().trim().required(t('common.required')) }),
    onSubmit({ title }, { setSubmitting }) {
      setSubmitting(false);
      if (!stage || !perform('createCard', { title, stageId: stage.value, startDate: date, endDate: date })) return;
      setLastStageId(stage.value);
      showToast({ message: t('quickAdd.added'), tone: 'success' });
      onClose();
    },
  });
  const submit = () => void form.submitForm();
  const closeChoice = () => setChoosing(undefined);
  return (
    <>
      <Sheet
        title={t('common.tabs.newCard')}
        dirty={form.dirty}
        onClose={onClose}
        footer={<Button grow label={t('today.addCard')} onPress={submit} />}
      >
        <FormField autoFocus form={form} name="title" label={t('card.title')} onSubmitEditing={submit} />
        <Row gap="sm" wrap>
          <Chip
            icon="calendar"
            selected={!!date}
            label={date ? format.shortDay(date) : t('quickAdd.noDate')}
            onPress={() => setChoosing('date')}
          />
          <Chip icon="trello" label={stage?.label ?? t('card.stage')} onPress={() => setChoosing('stage')} />
        </Row>
      </Sheet>
      {choosing === 'date' && (
        <DateSheet
          title={t('quickAdd.date')}
          value={date ?? undefined}
          onChange={setDate}
          onClear={() => setDate(null)}
          onClose={closeChoice}
        />
      )}
      {choosing === 'stage' && (
        <ChoiceSheet
          title={t('card.stage')}
          options={stages}
          value={stage?.value ?? ''}
          onChange={setStageId}
          onClose={closeChoice}
        />
      )}
    </>
  );
}
