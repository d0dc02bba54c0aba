import { createTestServices } from '../../dev/testing/testServices';
import { createSettingsStore, type SettingsStore } from './settingsStore';

const DEFAULT_SETTINGS = {
  units: 'metric',
  language: 'system',
  hapticStrength: 'strong',
  hapticSupport: 'unknown',
  beepsEnabled: true,
  spokenLevelsEnabled: true,
  volume: 1,
};

async function openSettings({ storedText, locale }: { storedText?: string; locale?: string } = {}) {
  const services = await createTestServices({ locale });
  if (storedText !== undefined) await services.keyValueStorage.setItem('settings', storedText);
  return { services, store: await createSettingsStore(services) };
}

afterEach(() => jest.restoreAllMocks());

describe('reading settings', () => {
  it('gives the defaults on a fresh install', async () => {
    const { store } = await openSettings();

    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it('defaults to imperial units in the United States', async () => {
    const { store } = await openSettings({ locale: 'es-US' });

    expect(store.getState().settings.units).toBe('imperial');
  });

  it.each([
    { units: 'furlongs' },
    { language: 'fr' },
    { hapticStrength: 3 },
    { hapticSupport: null },
    { beepsEnabled: 'false' },
    { volume: 0 },
    { volume: 11 },
    { removedSetting: true },
  ])('ignores %j and keeps the valid fields', async (invalidField) => {
    const storedText = JSON.stringify({ ...invalidField, spokenLevelsEnabled: false });

    const { store } = await openSettings({ storedText });

    expect(store.getState().settings).toEqual({ ...DEFAULT_SETTINGS, spokenLevelsEnabled: false });
  });

  it.each(['null', '[]', '7', '"metric"'])('gives the defaults for %s', async (storedText) => {
    const { store } = await openSettings({ storedText });

    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it('reports text that is not JSON and gives the defaults', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();

    const { store } = await openSettings({ storedText: '{"units":"imp' });

    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
    expect(warn).toHaveBeenCalledTimes(1);
  });
});

describe('changing settings', () => {
  it('lasts across a launch', async () => {
    const { services, store } = await openSettings();

    await store.getState().updateSettings({ units: 'imperial', volume: 0.5 });

    const { settings } = (await createSettingsStore(services)).getState();
    expect(settings).toEqual({ ...DEFAULT_SETTINGS, units: 'imperial', volume: 0.5 });
  });

  it('is reverted when it cannot be stored', async () => {
    const { services, store } = await openSettings();
    services.faults.add('diskFull');

    await expect(store.getState().updateSettings({ units: 'imperial' })).rejects.toThrow('ENOSPC');

    expect(store.getState().settings.units).toBe('metric');
  });

  it('is undone by a reset', async () => {
    const { services, store } = await openSettings({ storedText: '{"language":"es"}' });

    await store.getState().resetSettings();

    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
    expect(await services.keyValueStorage.getItem('settings')).toBeNull();
  });
});

describe('the language', () => {
  it('follows the device until the user chooses one', async () => {
    const { services, store } = await openSettings();

    services.deviceLocale.setLocaleTag('es-ES');

    expect(store.getState()).toMatchObject({ language: 'es', localeTag: 'es-ES' });
  });

  it('stays as chosen, in the region of the device', async () => {
    const { services, store } = await openSettings({ storedText: '{"language":"en"}' });

    services.deviceLocale.setLocaleTag('es-ES');

    expect(store.getState()).toMatchObject({ language: 'en', localeTag: 'en-ES' });
  });
});

describe('two overlapping updates', () => {
  function updateTwice(store: SettingsStore): Promise<unknown> {
    const { updateSettings } = store.getState();
    return Promise.allSettled([
      updateSettings({ volume: 0.5 }),
      updateSettings({ language: 'es' }),
    ]);
  }

  it('are both reverted when neither can be stored', async () => {
    const { services, store } = await openSettings();
    services.faults.add('diskFull');

    await updateTwice(store);

    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it('leave the stored settings in memory when only the first fails', async () => {
    const { services, store } = await openSettings();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('EIO'));

    await updateTwice(store);

    const reopenedStore = await createSettingsStore(services);
    expect(store.getState().settings).toEqual(reopenedStore.getState().settings);
  });
});
