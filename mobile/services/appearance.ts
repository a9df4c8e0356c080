import { devicePreference } from './preferences';

export type ThemeChoice = 'system' | 'light' | 'dark';

export const themeChoice = devicePreference<ThemeChoice>('theme', 'system');
