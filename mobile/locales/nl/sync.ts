import type { sync as english } from '../en/sync';
import type { Translated } from '../translated';

export const sync: Translated<typeof english> = {};
