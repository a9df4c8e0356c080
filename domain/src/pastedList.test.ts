import { expect, test } from 'vitest';
import { itemsOfList } from './pastedList';

test('a pasted list loses its marks and blank lines', () => {
  expect(itemsOfList('- Hooks\r\n\r\n1. Rails\r\n[x] Clamps\n  - [ ] Réunion \r• Photo')).toEqual([
    'Hooks',
    'Rails',
    'Clamps',
    'Réunion',
    'Photo',
  ]);
});

test('a number that belongs to the item stays', () => {
  expect(itemsOfList('1.5 m cable\n-18 degrees')).toEqual(['1.5 m cable', '-18 degrees']);
});
