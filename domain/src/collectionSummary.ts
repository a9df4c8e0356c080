import type { Card, Collection, Status, TimeEntry } from './records';

export interface CollectionSummary {
  /** A whole percentage, by status and weight, whatever the budget mode. */
  progress: number;
  plannedHours: number;
  usedHours: number;
  /** A whole percentage, or null when there is no budget. */
  budgetPercent: number | null;
  overBudget: boolean;
  /** The colour of the budget bar. It follows the unrounded share, so 100.2% is over and 89.6% is within. */
  budgetLevel: 'none' | 'within' | 'near' | 'over';
}

const SCORES: Record<Status, number> = { todo: 0, blocked: 0, in_progress: 0.5, done: 1 };
const NEAR_PERCENT = 90;

/** Drops the error of binary fractions, which would put an exact half or an exact limit on the wrong side. */
const exact = (value: number): number => Number(value.toPrecision(12));

const sum = (values: number[]): number => exact(values.reduce((total, value) => total + value, 0));

function levelOf(percent: number | null): CollectionSummary['budgetLevel'] {
  if (percent === null) return 'none';
  if (percent > 100) return 'over';
  return percent >= NEAR_PERCENT ? 'near' : 'within';
}

/** Sums up a collection from its cards, subcards included, and their time. What is in the trash does not count. */
export function summarizeCollection(
  { budgetHours }: Pick<Collection, 'budgetHours'>,
  cards: readonly Pick<Card, 'id' | 'status' | 'weight' | 'plannedHours' | 'deletedAt'>[],
  timeEntries: readonly Pick<TimeEntry, 'cardId' | 'minutes'>[],
): CollectionSummary {
  const live = cards.filter((card) => !card.deletedAt);
  const liveIds = new Set(live.map((card) => card.id));
  const weight = sum(live.map((card) => card.weight));
  const earned = sum(live.map((card) => card.weight * SCORES[card.status]));
  const usedHours = sum(timeEntries.filter((entry) => liveIds.has(entry.cardId)).map((entry) => entry.minutes)) / 60;
  const percent = budgetHours === null ? null : exact((100 * usedHours) / budgetHours);
  const budgetLevel = levelOf(percent);
  return {
    progress: weight > 0 ? Math.round(exact((100 * earned) / weight)) : 0,
    plannedHours: sum(live.map((card) => card.plannedHours)),
    usedHours,
    budgetPercent: percent === null ? null : Math.round(percent),
    overBudget: budgetLevel === 'over',
    budgetLevel,
  };
}
