import type { today as english } from '../en/today';
import type { Translated } from '../translated';

export const today: Translated<typeof english> = {
  week: 'Week {{week}}',
  previous: 'Vorige dag',
  next: 'Volgende dag',
  chooseDay: 'Kies een dag',
  empty: 'Niets gepland voor deze dag',
  addCard: 'Kaart toevoegen',
  progress: '{{done}} van {{total}} klaar',
  finish: 'Klaar: {{title}}',
  finished: 'Kaart klaar',
  backToToday: 'Terug naar vandaag',
  pick: 'Kies voor vandaag',
  pickFor: 'Kies voor {{day}}',
  filter: 'Kaarten filteren',
  leftOpen: 'Blijven liggen',
  inProgress: 'Bezig',
  overdue: 'Te laat',
  unplanned: 'Ongepland',
  comingUp: 'Binnenkort',
};
