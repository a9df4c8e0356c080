import type { admin as english } from '../en/admin';
import type { Translated } from '../translated';

export const admin: Translated<typeof english> = {};
