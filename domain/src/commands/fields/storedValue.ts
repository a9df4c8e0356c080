import { isCalendarDate } from '../../calendar';
import { LIMITS } from '../../limits';
import { readNumber } from '../../numbers';
import type { CustomFieldDef, Locale } from '../../records';
import { Refusal } from '../../refusal';
import { cleanText } from '../../text';

const STORED_NUMBER = /^-?\d{1,15}(\.\d+)?$/;

const invalid = (expected: string) => new Refusal('invalid', { field: 'value' }, `value must be ${expected}.`);

function storedNumber(text: string, locale: Locale): string {
  // The stored form means the same in every language, so `1.125` from a Dutch phone is not read as 1125.
  const stored = String(STORED_NUMBER.test(text) ? Number(text) : readNumber(text, locale));
  if (!STORED_NUMBER.test(stored)) throw invalid('a number such as 4.35, with at most 15 digits before the point');
  return stored;
}

function storedOption({ options, renamedOptions = [] }: CustomFieldDef, text: string): string {
  const option = options.includes(text) ? text : renamedOptions.find(({ from }) => from === text)?.to;
  if (option === undefined || !options.includes(option)) throw invalid("one of the field's options");
  return option;
}

/** A value in the one form in which its field stores it. The empty string clears a field of any type. */
export function storedValue(field: CustomFieldDef, given: string | number | boolean | null, locale: Locale): string {
  const text = cleanText(String(given ?? ''), 'value', field.type === 'text' ? LIMITS.description : LIMITS.name);
  if (!text) return '';
  switch (field.type) {
    case 'text':
      return text;
    case 'number':
      return storedNumber(text, locale);
    case 'select':
      return storedOption(field, text);
    case 'date':
      if (!isCalendarDate(text)) throw invalid('a real date such as 2027-03-10');
      return text;
    case 'checkbox':
      if (text !== 'true' && text !== 'false') throw invalid('true or false');
      return text;
  }
}
