import type { agenda as english } from '../en/agenda';
import type { Translated } from '../translated';

export const agenda: Translated<typeof english> = {};
