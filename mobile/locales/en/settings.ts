export const settings = {
  language: 'Language',
  en: 'English',
  nl: 'Nederlands',
  theme: 'Theme',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  signOut: 'Sign out',
  unsent: 'Work that has not been sent will be lost.',
} as const;
