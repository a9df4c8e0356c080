import type { account as english } from '../en/account';
import type { Translated } from '../translated';

export const account: Translated<typeof english> = {};
