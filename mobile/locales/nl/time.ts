import type { time as english } from '../en/time';
import type { Translated } from '../translated';

export const time: Translated<typeof english> = {};
