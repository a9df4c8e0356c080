import { Refusal } from './refusal';

/** The form in which text is compared: no letter case and no accents. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase();

export const foldedWords = (query: string): string[] => fold(query).split(/\s+/).filter(Boolean);

/** Text of any number of lines, which may be empty. */
export function cleanText(text: string, field: string, limit: number): string {
  if (text.includes('\0')) throw new Refusal('odd_text', { field });
  const clean = text.replace(/\r\n?/g, '\n').trim();
  // An emoji is two UTF-16 units, but one character to whoever typed it.
  if (clean.length > limit && [...clean].length > limit) throw new Refusal('too_long', { field, limit });
  return clean;
}

export function requiredText(text: string, field: string, limit: number): string {
  const clean = cleanText(text, field, limit);
  if (!clean) throw new Refusal('required', { field });
  return clean;
}

/** A name or title: one line, and not empty. */
export const requiredLine = (text: string, field: string, limit: number): string =>
  requiredText(text.replace(/[\r\n\t]+/g, ' '), field, limit);

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
