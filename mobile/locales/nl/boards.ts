import type { boards as english } from '../en/boards';
import type { Translated } from '../translated';

export const boards: Translated<typeof english> = {};
