import type { sync as english } from '../en/sync';
import type { Translated } from '../translated';

export const sync: Translated<typeof english> = {
  offline: 'Offline',
  waiting: '{{count}} in de wachtrij',
  signedOut: 'Je bent uitgelogd. Log opnieuw in',
  full_server: 'De server heeft geen ruimte meer',
  full_device: 'Dit apparaat heeft geen ruimte meer',
  notSaved: 'Niet opgeslagen',
  notSavedCount: '{{count}} niet opgeslagen',
  rolledBack: 'Wijziging teruggedraaid',
  nothingRefused: 'Alles is opgeslagen',
  copy: 'Kopiëren',
  copied: 'Gekopieerd',
  discard: 'Weggooien',
};
