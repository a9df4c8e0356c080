import type { fields as english } from '../en/fields';
import type { Translated } from '../translated';

export const fields: Translated<typeof english> = {};
