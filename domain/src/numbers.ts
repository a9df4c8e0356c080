import type { Locale } from './records';
import { Refusal } from './refusal';

export function amountUpTo(value: number, field: string, limit: number): number {
  if (!(value >= 0 && value <= limit)) throw new Refusal('out_of_range', { field, limit });
  return value;
}

const DECIMAL_MARK: Record<Locale, string> = { en: '.', nl: ',' };
const COULD_GROUP_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function decimalMarkOf(digits: string, locale: Locale): string | undefined {
  const marks = digits.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  if (marks.length > 1) return marks.every((mark) => mark === last) ? undefined : last;
  return COULD_GROUP_THOUSANDS.test(digits) ? DECIMAL_MARK[locale] : last;
}

/** Reads a number as people type it, with a comma or a point. Null when it is not a number. */
export function readNumber(typed: string, locale: Locale): number | null {
  const [, sign, digits] = /^([+\u2212-]?)\s*([\d.,\s]*\d[.,]?)$/.exec(typed.trim()) ?? [];
  if (!digits) return null;
  const mark = decimalMarkOf(digits, locale);
  const [whole = '', fraction = '', ...more] = mark ? digits.split(mark) : [digits];
  const isWhole = /^\d*$/.test(whole) || /^[1-9]\d{0,2}([.,\s]\d{3})+$/.test(whole);
  if (!isWhole || !/^\d*$/.test(fraction) || more.length > 0) return null;
  const size = Number(`${whole.replace(/\D/g, '') || 0}.${fraction || 0}`);
  if (!Number.isFinite(size)) return null;
  return sign && sign !== '+' && size > 0 ? -size : size;
}

/** Reads `1,5`, `1.5 h`, `1:30`, `1u30` or `90m` as hours. Null when it is not a duration. */
export function readHours(typed: string, locale: Locale): number | null {
  const text = typed.trim().toLowerCase();
  const clock = /^(\d+)\s*(?::|h|u|uur)\s*([0-5]?\d)\s*(?:m|min)?$/.exec(text);
  if (clock) return Number(clock[1]) + Number(clock[2]) / 60;
  const [, amount = '', minutes] =
    /^([\d.,]+)\s*(?:(m|mins?|minutes?|minuten)|h|hrs?|hours?|u|uur|uren)?$/.exec(text) ?? [];
  const value = readNumber(amount, locale);
  return value !== null && minutes ? value / 60 : value;
}
