import type { collections as english } from '../en/collections';
import type { Translated } from '../translated';

export const collections: Translated<typeof english> = {};
