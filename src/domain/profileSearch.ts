import type { Profile, SexCategory } from './profile';
import type { Exactness } from './protocol';

type Availability = Exactness | 'runningRef';

/** Filters combine with AND. Null is no filter. */
export interface ProfileFilter {
  query: string;
  country: string | null;
  sexCategories: readonly SexCategory[] | null;
  availability: Availability | null;
}

export const EMPTY_FILTER: ProfileFilter = {
  query: '',
  country: null,
  sexCategories: null,
  availability: null,
};

export interface SearchEntry {
  profile: Profile;
  /** Normalized words, each preceded by a space. */
  words: string;
}

const APOSTROPHES = /['’‘ʼ`´]/g;

function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return plainText.split(/[\s\-–—.,;:()/&"“”«»¿?¡!·]+/).filter(Boolean);
}

/** `labels` are translated names that are not in the profile, such as that of its country. */
export function createSearchEntry(profile: Profile, labels: string[]): SearchEntry {
  const text = [
    profile.organization,
    profile.testType,
    ...[profile, ...Object.values(profile.translations)].flatMap(({ role, region }) => [
      role,
      region,
    ]),
    ...profile.searchTerms,
    ...labels,
  ].join(' ');
  // "d'Esquadra" is found as "desquadra" and as "esquadra".
  const words = splitWords(`${text.replace(APOSTROPHES, '')} ${text.replace(APOSTROPHES, ' ')}`);
  return { profile, words: ` ${[...new Set(words)].join(' ')}` };
}

function hasAvailability(profile: Profile, availability: Availability): boolean {
  return availability === 'runningRef'
    ? profile.runningRef !== null
    : profile.exactness === availability;
}

/** Every word of the query must start a word of the profile, in any order. */
export function filterProfiles(entries: readonly SearchEntry[], filter: ProfileFilter): Profile[] {
  const { country, sexCategories, availability } = filter;
  const queryWords = splitWords(filter.query.replace(APOSTROPHES, ''));
  return entries
    .filter(
      ({ profile, words }) =>
        (country === null || profile.country === country) &&
        (sexCategories === null || sexCategories.includes(profile.sexCategory)) &&
        (availability === null || hasAvailability(profile, availability)) &&
        queryWords.every((word) => words.includes(` ${word}`)),
    )
    .map(({ profile }) => profile);
}

/** Returns one group per country of `countries` that has profiles, with outdated profiles last. */
export function groupByCountry(
  profiles: readonly Profile[],
  countries: readonly string[],
): { country: string; data: Profile[] }[] {
  const sortedProfiles = [
    ...profiles.filter((profile) => profile.sourceStatus !== 'outdated'),
    ...profiles.filter((profile) => profile.sourceStatus === 'outdated'),
  ];
  return countries
    .map((country) => ({
      country,
      data: sortedProfiles.filter((profile) => profile.country === country),
    }))
    .filter((group) => group.data.length > 0);
}
