import type { checklist as english } from '../en/checklist';
import type { Translated } from '../translated';

export const checklist: Translated<typeof english> = {
  add: 'Voeg een punt toe of plak een lijst',
  empty: 'Nog geen punten',
  options: 'Opties voor {{text}}',
  deleted: 'Punt verwijderd',
};
