import { createFormat } from './format';
import { i18n } from './i18n';

const en = createFormat('en', '2027-01-06');
const nl = createFormat('nl', '2027-01-06');

test('dates put the day first, and show another year', () => {
  expect([en.shortDay('2027-01-06'), nl.shortDay('2027-01-06')]).toEqual(['Wed 6 Jan', 'wo 6 jan']);
  expect(en.dateRange('2027-01-05', '2027-01-07')).toBe('Tue 5 – Thu 7 Jan');
  expect(en.dateRange('2026-12-31', '2027-01-01')).toBe('Thu 31 Dec 2026 – Fri 1 Jan');
  expect(nl.moment(new Date(2027, 0, 5, 8, 5))).toBe('gisteren 08:05');
});

test('numbers follow the language', () => {
  expect([en.hours(7.5), nl.hours(7.5), nl.fileSize(2_500_000)]).toEqual(['7.5 h', '7,5 u', '2,4 MB']);
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const missing = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('not a constructor');
  });
  i18n.services.pluralResolver.clearCache();
  const counted = [0, 1, 2].map((count) => i18n.t('common.cards', { count, lng: 'nl' }));
  missing.mockRestore();
  expect(counted).toEqual(['0 kaarten', '1 kaart', '2 kaarten']);
});
