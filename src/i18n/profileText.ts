import type { TFunction } from 'i18next';

import { getProfileText, type AgeRange, type Profile } from '../domain/profile';
import { en } from './en';
import { joinFacts } from './joinFacts';

function isTranslatedCountry(country: string): country is keyof typeof en.targets.countries {
  return country in en.targets.countries;
}

export function getCountryName(country: string, t: TFunction): string {
  return isTranslatedCountry(country) ? t(`targets.countries.${country}`) : country;
}

function describeAgeRange({ min, max }: AgeRange, t: TFunction): string | null {
  if (min === null) return max === null ? null : t('targets.age.upTo', { max });
  if (max === null) return t('targets.age.from', { min });
  return min === max ? t('targets.age.exact', { age: min }) : t('targets.age.range', { min, max });
}

/** Returns the sex category and ages, leaving out a sex category that the source does not give. */
export function describeCategory({ sexCategory, ageRange }: Profile, t: TFunction): string {
  return joinFacts([
    sexCategory !== 'unspecified' && t(`targets.sex.${sexCategory}`),
    ageRange && describeAgeRange(ageRange, t),
  ]);
}

/** Returns the role, region and category, such as "Police recruit · Tasmania · Men · Ages 18–29". */
export function describeProfile(profile: Profile, t: TFunction, language: string): string {
  const { role, region } = getProfileText(profile, language);
  return joinFacts([role, region, describeCategory(profile, t)]);
}

/** Returns a source status with the source's year, such as "Verified · 2026". */
export function describeSource(
  { sourceStatus, sourceDate }: Pick<Profile, 'sourceStatus' | 'sourceDate'>,
  t: TFunction,
): string {
  const year = sourceDate?.slice(0, 4) ?? t('targets.undated');
  return joinFacts([t(`targets.sourceStatus.${sourceStatus}`), year]);
}
