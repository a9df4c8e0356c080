import type { trash as english } from '../en/trash';
import type { Translated } from '../translated';

export const trash: Translated<typeof english> = {};
