import { expect, test } from 'vitest';
import { summarizeCollection } from './collectionSummary';

const card = (status, weight = 1, plannedHours = 0) => ({ id: 'a', status, weight, plannedHours, deletedAt: null });

test.each([
  [[], 0],
  [[card('done', 0)], 0],
  [[card('done'), card('todo')], 50],
  [[card('in_progress'), card('blocked', 3)], 13],
  [[card('done', 0.29), card('todo', 1.71)], 15],
])('progress, case %#', (cards, progress) => {
  expect(summarizeCollection({ budgetHours: null }, cards, []).progress).toBe(progress);
});

test.each([
  [null, 60, null, 'none'],
  [8, 431, 90, 'within'],
  [8, 432, 90, 'near'],
  [4.1, 246, 100, 'near'],
  [8, 481, 100, 'over'],
  [8, 540, 113, 'over'],
])('a budget of %s hours with %s minutes used', (budgetHours, minutes, budgetPercent, budgetLevel) => {
  const summary = summarizeCollection({ budgetHours }, [card('todo')], [{ cardId: 'a', minutes }]);
  expect(summary).toMatchObject({ budgetPercent, budgetLevel, overBudget: budgetLevel === 'over' });
});

test('planned hours add up as decimals', () => {
  const cards = [card('todo', 1, 0.1), card('todo', 1, 0.2)];
  expect(summarizeCollection({ budgetHours: null }, cards, []).plannedHours).toBe(0.3);
});
