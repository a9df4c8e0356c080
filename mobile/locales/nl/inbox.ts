import type { inbox as english } from '../en/inbox';
import type { Translated } from '../translated';

export const inbox: Translated<typeof english> = {};
