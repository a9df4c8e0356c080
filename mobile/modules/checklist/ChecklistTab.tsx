import { inChecklistOrder } from '@cards/domain/commands/checklist/append';
import { positionAt } from '@cards/domain/commands/checklist/order';
import { itemsOfList } from '@cards/domain/pastedList';
import { useTranslation } from 'react-i18next';
import { DraftBar } from '@/components/DraftBar';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { LoadingNotice } from '@/components/ui/LoadingNotice';
import { ReorderList } from '@/components/ui/ReorderList';
import { Ring } from '@/components/ui/Ring';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useSelect } from '@/hooks/useSelect';
import { useSyncStatus } from '@/hooks/useSession';
import { editOf, perform } from '@/services/commands';
import { ItemRow } from './ItemRow';

export function ChecklistTab({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const loaded = useSyncStatus('loaded');
  const items = useSelect((view) => inChecklistOrder(view.where('checklistItem', 'cardId', cardId)));
  const done = items.filter((item) => item.done).length;
  const progress = t('today.progress', { done, total: items.length });

  function move(from: number, to: number) {
    const item = items[from];
    if (item) perform('editChecklistItem', editOf(item, { position: positionAt(items, item.id, to) }));
  }
  const header = (
    <Row gap="md" style={{ paddingVertical: space.md }}>
      <Ring value={done / items.length} label={progress} text={`${done}/${items.length}`} />
      <Text variant="strong">{progress}</Text>
    </Row>
  );
  return (
    <>
      <ReorderList
        data={items}
        keyOf={(item) => item.id}
        labelOf={(item) => item.text}
        renderRow={(item, handle) => <ItemRow itemId={item.id} handle={handle} />}
        onMove={move}
        header={items.length > 0 ? header : undefined}
        empty={loaded ? <EmptyNotice icon="check-square" title={t('checklist.empty')} /> : <LoadingNotice />}
      />
      <DraftBar
        submitsLines
        draftKey={`checklistDraft/${cardId}`}
        label={t('checklist.add')}
        action={{ icon: 'plus', label: t('common.add') }}
        onSubmit={(text) => perform('addChecklistItems', { cardId, texts: itemsOfList(text) })}
      />
    </>
  );
}
