import type { timeline as english } from '../en/timeline';
import type { Translated } from '../translated';

export const timeline: Translated<typeof english> = {};
