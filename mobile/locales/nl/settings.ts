import type { settings as english } from '../en/settings';
import type { Translated } from '../translated';

export const settings: Translated<typeof english> = {
  language: 'Taal',
  en: 'English',
  nl: 'Nederlands',
  theme: 'Thema',
  system: 'Systeem',
  light: 'Licht',
  dark: 'Donker',
  signOut: 'Uitloggen',
  unsent: 'Werk dat nog niet is verstuurd, gaat verloren.',
};
