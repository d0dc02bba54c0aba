import type { DeviceLocaleService } from '../../src/services/deviceLocale';

export interface FakeDeviceLocale extends DeviceLocaleService {
  setLocaleTag(localeTag: string): void;
}

export function createFakeDeviceLocale(initialLocaleTag: string): FakeDeviceLocale {
  const listeners = new Set<() => void>();
  let localeTag = initialLocaleTag;
  return {
    getLocaleTag: () => localeTag,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setLocaleTag(nextLocaleTag) {
      localeTag = nextLocaleTag;
      for (const listener of listeners) listener();
    },
  };
}
