import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';
import { z } from 'zod';

import { FAULTS } from './fakes/faults';
import { LOCATION_SCENARIOS } from './fakes/location';
import { PEDOMETER_SCENARIOS } from './fakes/pedometer';
import { WATCH_SCENARIOS } from './fakes/watch';

const STORAGE_KEY = 'devOptions';

export const TIME_MODES = ['real', '10', '60', 'manual'] as const;

/** docs/development.md describes each option. */
const devOptionsSchema = z.object({
  time: z.enum(TIME_MODES).default('real'),
  location: z.enum(LOCATION_SCENARIOS).optional(),
  pedometer: z.enum(PEDOMETER_SCENARIOS).optional(),
  watch: z.enum(WATCH_SCENARIOS).optional(),
  locale: z.string().optional(),
  faults: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(FAULTS)))
    .optional(),
  goal: z.string().optional(),
  sample: z.coerce.number().int().min(0).optional(),
  menu: z.literal('off').optional(),
});
export type DevOptions = z.infer<typeof devOptionsSchema>;

async function readStoredOptions(): Promise<object> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
}

/** Returns the options saved by the dev menu, overridden by the URL's parameters in a browser. */
export async function readDevOptions(): Promise<DevOptions> {
  const query = Platform.OS === 'web' ? window.location.search : '';
  const urlOptions = Object.fromEntries(new URLSearchParams(query));
  return devOptionsSchema.parse({ ...(await readStoredOptions()), ...urlOptions });
}

export async function restartWithOption(name: string, value: string | undefined): Promise<void> {
  const options = { ...(await readStoredOptions()), [name]: value };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(options));
  await reloadAppAsync();
}
