import type { checklist as english } from '../en/checklist';
import type { Translated } from '../translated';

export const checklist: Translated<typeof english> = {};
