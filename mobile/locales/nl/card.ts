import type { card as english } from '../en/card';
import type { Translated } from '../translated';

export const card: Translated<typeof english> = {
  status: 'Status',
  title: 'Titel',
  description: 'Omschrijving',
  start: 'Begin',
  end: 'Einde',
  stage: 'Fase',
  resources: 'Medewerkers',
  locked: 'Vergrendeld',
  lockedBy: 'Vergrendeld door {{name}}',
  gone: 'Deze kaart bestaat niet meer, of je hebt er geen toegang toe',
  info: 'Info',
  checklist: 'Checklist',
  activity: 'Activiteit',
};
