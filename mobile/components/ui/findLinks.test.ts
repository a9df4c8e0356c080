import { findLinks } from './findLinks';

test.each([
  ['Call 06 1234 5678 first.', ['tel:0612345678']],
  ['+31 (0)20-123 4567', ['tel:+31201234567']],
  ['See www.example.com/plan, (or https://example.com/a).', ['https://www.example.com/plan', 'https://example.com/a']],
  ['On 06-01-2027 08:00, serial 12345678901', []],
  ['<b>javascript:alert(1)</b>', []],
])('%s', (text, links) => {
  const parts = findLinks(text);
  expect(parts.flatMap((part) => part.href ?? [])).toEqual(links);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
