import type { activity as english } from '../en/activity';
import type { Translated } from '../translated';

export const activity: Translated<typeof english> = {};
