import { createFormat, type Format } from '@/services/format';
import { useLanguage, type Language } from '@/services/i18n';
import { useToday } from './useToday';

// Shared, so that a list of rows builds one formatter and not one each.
const formats = new Map<string, Format>();

function formatFor(language: Language, today: string): Format {
  const format = formats.get(language + today) ?? createFormat(language, today);
  formats.set(language + today, format);
  return format;
}

export function useFormat(): Format {
  return formatFor(useLanguage(), useToday());
}
