import { router } from 'expo-router';
import { lazy, Suspense } from 'react';
import { useObservable } from '@/hooks/useObservable';
import { select } from '@/services/commands';
import { Observable } from '@/services/observable';
import type { QuickAddDefaults } from './QuickAddSheet';

const QuickAddSheet = lazy(async () => ({ default: (await import('./QuickAddSheet')).QuickAddSheet }));

const opened = new Observable<QuickAddDefaults | null>(null);

/** A card needs a stage, so without one this leads to the first steps instead. */
export function openQuickAdd(defaults: QuickAddDefaults = {}): void {
  if (select((view) => view.all('stage').length > 0)) opened.set(defaults);
  else router.navigate('/boards');
}

export function QuickAddHost() {
  const defaults = useObservable(opened);
  return <Suspense>{defaults && <QuickAddSheet defaults={defaults} onClose={() => opened.set(null)} />}</Suspense>;
}
