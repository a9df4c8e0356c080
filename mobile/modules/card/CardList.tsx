import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { LoadingNotice } from '@/components/ui/LoadingNotice';
import { size } from '@/constants/layout';
import { useSyncStatus } from '@/hooks/useSession';
import { useTabBarClearance } from '@/hooks/useTabBar';
import { CardRow } from './CardRow';

/** Card rows that fill a tab. `empty` shows only once it is certain that there are none. */
export function CardList({ cardIds, empty }: { cardIds: string[]; empty: ReactElement }) {
  const loaded = useSyncStatus('loaded');
  const paddingBottom = useTabBarClearance();
  return (
    <FlashList
      data={cardIds}
      keyExtractor={(id) => id}
      renderItem={({ item }) => <CardRow cardId={item} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: size.gutter, paddingBottom }}
      ListEmptyComponent={loaded ? empty : <LoadingNotice />}
    />
  );
}
