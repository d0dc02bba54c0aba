import * as fc from 'fast-check';

import { PROFILES } from '../library/library';
import { createSearchEntry, EMPTY_FILTER, filterProfiles, groupByCountry } from './profileSearch';

const entries = PROFILES.map((profile) => createSearchEntry(profile, []));

function findIds(filter) {
  return filterProfiles(entries, { ...EMPTY_FILTER, ...filter }).map(({ id }) => id);
}

function findOrganizations(query) {
  const profiles = filterProfiles(entries, { ...EMPTY_FILTER, query });
  return [...new Set(profiles.map(({ organization }) => organization))];
}

describe('search', () => {
  it.each(['scottish fire', 'FIRE  Scottish ', 'scot fire', 'sfrs'])(
    'finds the Scottish firefighter with %j',
    (query) => {
      expect(findIds({ query })).toEqual(['gb-scottish-fire']);
    },
  );

  it.each(["d'Esquadra", 'd’esquadra', 'desquadra', 'd esquadra', 'esquadra'])(
    'finds the Mossos with %j',
    (query) => {
      expect(findOrganizations(query)).toEqual(["Mossos d'Esquadra"]);
    },
  );

  it.each(['garda siochana', 'Garda Síochána', 'Garda Si\u0301ocha\u0301na'])(
    'ignores the accents of %j',
    (query) => {
      expect(findIds({ query })).toEqual(['ie-garda-trainee']);
    },
  );

  it('covers translated roles', () => {
    expect(findOrganizations('bombera')).toEqual(['Bombers de la Generalitat']);
  });

  it('does not match inside a word', () => {
    expect(findIds({ query: 'ottish' })).toEqual([]);
  });

  it('finds every profile by its organization and role', () => {
    const missedProfiles = PROFILES.filter(
      ({ id, organization, role }) => !findIds({ query: `${role} ${organization}` }).includes(id),
    );

    expect(missedProfiles).toEqual([]);
  });
});

describe('filters', () => {
  it('match the reported sex category exactly', () => {
    expect(findIds({ query: 'garda', sexCategories: ['female'] })).toEqual([]);
  });

  it('list the profiles that have a running reference', () => {
    expect(findIds({ availability: 'runningRef' })).toEqual(
      PROFILES.filter(({ runningRef }) => runningRef).map(({ id }) => id),
    );
  });

  it('combine with AND', () => {
    const filterArbitrary = fc.record({
      query: fc.constantFrom('', 'police', 'air', 'fire'),
      country: fc.constantFrom(null, 'ES', 'GB', 'AU'),
      sexCategories: fc.constantFrom(null, ['male'], ['female'], ['any']),
      availability: fc.constantFrom(null, 'EXACT', 'GENERAL', 'runningRef'),
    });
    fc.assert(
      fc.property(filterArbitrary, (filter) => {
        const idLists = Object.entries(filter).map(([name, value]) => findIds({ [name]: value }));
        const commonIds = idLists[0].filter((id) => idLists.every((ids) => ids.includes(id)));
        expect(findIds(filter)).toEqual(commonIds);
      }),
      { seed: 1 },
    );
  });
});

it('lists the outdated profiles of a country last', () => {
  const [{ data }] = groupByCountry(PROFILES, ['GB']);
  const outdatedFlags = data.map(({ sourceStatus }) => sourceStatus === 'outdated');

  expect(outdatedFlags.lastIndexOf(false) + 1).toBe(outdatedFlags.indexOf(true));
});
