import type { admin as english } from '../en/admin';
import type { Translated } from '../translated';

export const admin: Translated<typeof english> = {
  invite: 'Collega uitnodigen',
  inviteHint: 'Je collega kiest “Meedoen met uitnodigingscode” en vult dit in. De code werkt 7 dagen.',
};
