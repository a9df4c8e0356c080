import type { attachments as english } from '../en/attachments';
import type { Translated } from '../translated';

export const attachments: Translated<typeof english> = {};
