import type { drawing as english } from '../en/drawing';
import type { Translated } from '../translated';

export const drawing: Translated<typeof english> = {};
