import type { quickAdd as english } from '../en/quickAdd';
import type { Translated } from '../translated';

export const quickAdd: Translated<typeof english> = {
  noDate: 'Geen datum',
  date: 'Datum',
  added: 'Kaart toegevoegd',
};
