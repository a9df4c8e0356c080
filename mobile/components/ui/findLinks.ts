export interface TextPart {
  text: string;
  /** An http, https or tel address. No other scheme is ever produced. */
  href?: string;
}

const WEB_ADDRESS = String.raw`\b(?:https?://|www\.)[^\s<>"]+`;
const PHONE_NUMBER = String.raw`(?:\+\d{1,3}(?: ?\(0\))?|\(0\d{1,3}\)|\b0)(?:[ -]?\d){6,13}\b`;
const CANDIDATE = new RegExp(`(${WEB_ADDRESS})|${PHONE_NUMBER}`, 'gi');
const DATE = /^\d\d-\d\d-\d{4}\b/;

function webLink(match: string): TextPart {
  // Punctuation after an address belongs to the sentence, except a bracket that the address opened.
  const closers = match.includes('(') ? ".,;:!?']" : ".,;:!?'])";
  let end = match.length;
  while (closers.includes(match.charAt(end - 1))) end--;
  const text = match.slice(0, end);
  return { text, href: /^https?:/i.test(text) ? text : `https://${text}` };
}

function phoneLink(text: string): TextPart | undefined {
  const number = text.replace('(0)', '').replace(/[^\d+]/g, '');
  return number.length >= 10 && !DATE.test(text) ? { text, href: `tel:${number}` } : undefined;
}

/** Splits text into plain parts and links. Joined again, the parts are the text. */
export function findLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let from = 0;
  for (const match of text.matchAll(CANDIDATE)) {
    const link = match[1] ? webLink(match[0]) : phoneLink(match[0]);
    if (!link) continue;
    parts.push({ text: text.slice(from, match.index) }, link);
    from = match.index + link.text.length;
  }
  return [...parts, { text: text.slice(from) }].filter((part) => part.text);
}
