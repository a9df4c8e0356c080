import type { card as english } from '../en/card';
import type { Translated } from '../translated';

export const card: Translated<typeof english> = {};
