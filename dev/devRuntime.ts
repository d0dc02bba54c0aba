import { Platform } from 'react-native';

import type { Services } from '../src/services/services';
import type { Stores } from '../src/stores/createStores';
import { getLaunchStore } from '../src/stores/launchStore';
import { createDevServices } from './createDevServices';
import { readDevOptions, type DevOptions } from './devOptions';
import type { FakeServices } from './fakes/createFakeServices';
import { createFontScaleSimulator } from './fakes/fontScale';
import { loadSampleData } from './sample/loadSampleData';

export interface DevRuntime {
  options: DevOptions;
  services: Services;
  fakes: FakeServices;
  /** Null when the stored data failed to open. */
  stores: Stores | null;
}

function waitForStores(services: Services): Promise<Stores | null> {
  return new Promise((resolve) => {
    getLaunchStore(services).subscribe(({ stores, failure }) => {
      if (stores || failure) resolve(stores);
    });
  });
}

export async function startDevRuntime(): Promise<DevRuntime> {
  const options = await readDevOptions();
  const { services, fakes } = createDevServices(options);
  const stores = await waitForStores(services);
  if (stores) await loadSampleData(stores.userData, services.clock, options);
  const runtime = { options, services, fakes, stores };
  // End-to-end tests drive the clock and the fakes through this global.
  if (Platform.OS === 'web') {
    Object.assign(globalThis, {
      turnline: { ...runtime, setFontScale: createFontScaleSimulator() },
    });
  }
  return runtime;
}
