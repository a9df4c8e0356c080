import type { bulk as english } from '../en/bulk';
import type { Translated } from '../translated';

export const bulk: Translated<typeof english> = {};
