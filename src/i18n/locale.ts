import type { Language, Settings } from '../domain/settings';
import type { UnitSystem } from '../domain/units';

// Speakers of Catalan, Basque and Galician also read Spanish.
const SPANISH_READING_LANGUAGES = ['es', 'ca', 'eu', 'gl'];

export function getRegion(localeTag: string): string | null {
  return localeTag.split('-')[1] ?? null;
}

export function resolveLanguage(setting: Settings['language'], deviceLocaleTag: string): Language {
  if (setting !== 'system') return setting;
  const [deviceLanguage = ''] = deviceLocaleTag.split('-');
  return SPANISH_READING_LANGUAGES.includes(deviceLanguage) ? 'es' : 'en';
}

/** Returns the locale for numbers and dates: the app's language in the device's region. */
export function resolveLocaleTag(language: Language, deviceLocaleTag: string): string {
  const region = getRegion(deviceLocaleTag);
  return region ? `${language}-${region}` : language;
}

export function getDefaultUnits(deviceLocaleTag: string): UnitSystem {
  return getRegion(deviceLocaleTag) === 'US' ? 'imperial' : 'metric';
}
