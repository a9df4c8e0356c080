/** A bullet or number needs a space after it, so that "1.5 m cable" and "-18 degrees" stay whole. */
const LIST_MARK = /^\s*(?:(?:[-*+•–]|\d+[.)])\s+|•)?(?:\[[ xX]?\]\s*)?/;

/** One item for each line of a typed or pasted list, without bullets, numbers or boxes. */
export const itemsOfList = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.replace(LIST_MARK, '').trim())
    .filter(Boolean);
