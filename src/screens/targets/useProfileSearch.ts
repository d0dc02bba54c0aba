import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile, SexCategory } from '../../domain/profile';
import {
  createSearchEntry,
  filterProfiles,
  groupByCountry,
  type ProfileFilter,
} from '../../domain/profileSearch';
import { LANGUAGES } from '../../domain/settings';
import { useServices } from '../../hooks/useServices';
import { getRegion } from '../../i18n/locale';
import { getCountryName } from '../../i18n/profileText';
import { PROFILES } from '../../library/library';

export const UNSPLIT_SEX_CATEGORIES: readonly SexCategory[] = ['any', 'unspecified'];

interface ProfileSearch {
  /** The library's countries: the device's own first, then by name. */
  countries: string[];
  sections: { country: string; data: Profile[] }[];
  resultCount: number;
  /** The matching profiles for everyone that a Men or Women filter hides. */
  hiddenCount: number;
}

export function useProfileSearch(filter: ProfileFilter): ProfileSearch {
  const { t, i18n } = useTranslation();
  const { deviceLocale } = useServices();
  const region = getRegion(useSyncExternalStore(deviceLocale.subscribe, deviceLocale.getLocaleTag));

  const entries = useMemo(() => {
    const translators = LANGUAGES.map((language) => i18n.getFixedT(language));
    return PROFILES.map((profile) => {
      const isSplitBySex = !UNSPLIT_SEX_CATEGORIES.includes(profile.sexCategory);
      const labels = translators.flatMap((translate) => [
        getCountryName(profile.country, translate),
        translate(`targets.testType.${profile.testType}`),
        isSplitBySex ? translate(`targets.sex.${profile.sexCategory}`) : '',
      ]);
      return createSearchEntry(profile, labels);
    });
  }, [i18n]);

  const countries = useMemo(
    () =>
      [...new Set(PROFILES.map((profile) => profile.country))].sort(
        (first, second) =>
          Number(second === region) - Number(first === region) ||
          getCountryName(first, t).localeCompare(getCountryName(second, t)),
      ),
    [region, t],
  );

  return useMemo(() => {
    const profiles = filterProfiles(entries, filter);
    const hidesUnsplit = filter.sexCategories?.every(
      (sex) => !UNSPLIT_SEX_CATEGORIES.includes(sex),
    );
    const hiddenProfiles = hidesUnsplit
      ? filterProfiles(entries, { ...filter, sexCategories: UNSPLIT_SEX_CATEGORIES })
      : [];
    return {
      countries,
      sections: groupByCountry(profiles, countries),
      resultCount: profiles.length,
      hiddenCount: hiddenProfiles.length,
    };
  }, [entries, countries, filter]);
}
