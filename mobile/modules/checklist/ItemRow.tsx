import type { ChecklistItem } from '@cards/domain/records';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { PendingBadge } from '@/components/ui/PendingBadge';
import { PromptSheet } from '@/components/ui/PromptSheet';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { TickMark } from '@/components/ui/Tick';
import { useFormat } from '@/hooks/useFormat';
import { usePending, useRecord } from '@/hooks/useSelect';
import { makeStyles } from '@/hooks/useTheme';
import { editOf, perform } from '@/services/commands';
import { haptics } from '@/services/haptics';
import { showToast } from '@/services/toast';

export function ItemRow({ itemId, handle }: { itemId: string; handle: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const item = useRecord('checklistItem', itemId);
  const ticker = useRecord('user', item?.doneBy);
  const pending = usePending(itemId);
  const [menuFor, setMenuFor] = useState<ChecklistItem>();
  const [editing, setEditing] = useState<ChecklistItem>();
  if (!item) return null;

  function remove(id: string) {
    if (!perform('deleteChecklistItem', { id })) return;
    showToast({
      message: t('checklist.deleted'),
      actionLabel: t('common.undo'),
      onAction: () => perform('restoreChecklistItem', { id }),
    });
  }
  return (
    <View style={styles.row}>
      <Tappable
        role="checkbox"
        aria-checked={item.done}
        aria-label={item.text}
        feedback="dim"
        style={styles.target}
        onPress={() => {
          haptics.light();
          perform('editChecklistItem', editOf(item, { done: !item.done }));
        }}
      >
        <TickMark checked={item.done} />
        <View style={styles.words}>
          <Text struck={item.done} tone={item.done ? 'quiet' : 'text'}>
            {item.text}
          </Text>
          <Row gap="xs" wrap>
            {ticker && item.doneAt && (
              <Text variant="caption" tone="quiet">{`${ticker.name} · ${format.moment(item.doneAt)}`}</Text>
            )}
            {pending && <PendingBadge />}
          </Row>
        </View>
      </Tappable>
      <IconButton
        variant="plain"
        icon="more-horizontal"
        label={t('checklist.options', { text: item.text })}
        onPress={() => setMenuFor(item)}
      />
      {handle}
      {menuFor && (
        <MenuSheet
          title={menuFor.text}
          onClose={() => setMenuFor(undefined)}
          actions={[
            { label: t('common.edit'), icon: 'edit-2', onPress: () => setEditing(menuFor) },
            { label: t('common.delete'), icon: 'trash-2', danger: true, onPress: () => remove(menuFor.id) },
          ]}
        />
      )}
      {editing && (
        <PromptSheet
          title={t('common.edit')}
          initialValue={editing.text}
          onSubmit={(text) => !!perform('editChecklistItem', editOf(editing, { text }))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.outline },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.row },
  words: { flex: 1, paddingVertical: space.sm },
}));
