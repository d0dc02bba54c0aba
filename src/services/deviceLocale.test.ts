import { getLocales, type Locale } from 'expo-localization';

import { createFakeAppState } from '../../dev/fakes/appState';
import { createDeviceLocaleService } from './deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it.each([
  ['es-ES', { languageTag: 'es-ES', languageCode: 'es', regionCode: 'ES' }],
  ['en-ES', { languageTag: 'en-GB', languageCode: 'en', regionCode: 'ES' }],
  ['zh-TW', { languageTag: 'zh-Hant-TW', languageCode: 'zh', regionCode: 'TW' }],
  ['es', { languageTag: 'es', languageCode: 'es', regionCode: null }],
  ['en-US', { languageTag: 'und-US', languageCode: null, regionCode: 'US' }],
])('returns %s for %j', (expected, locale) => {
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);

  expect(createDeviceLocaleService(createFakeAppState()).getLocaleTag()).toBe(expected);
});

it('calls its listener when the app returns to the foreground', () => {
  const appState = createFakeAppState();
  const listener = jest.fn();
  createDeviceLocaleService(appState).subscribe(listener);

  appState.setForeground(true);

  expect(listener).toHaveBeenCalledTimes(1);
});
