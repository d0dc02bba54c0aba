import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { createLocationService } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const NOTIFICATION = { title: 'Title', body: 'Body' };
const [[, runTask]] = jest.mocked(TaskManager.defineTask).mock.calls;
const service = createLocationService();

async function deliverLocation(coords: { accuracy: number; speed: number }): Promise<void> {
  const locations = [{ timestamp: 1000, coords: { latitude: 1, longitude: 2, ...coords } }];
  await runTask({ data: { locations }, error: null, executionInfo: { eventId: '', taskName: '' } });
}

async function collectFixes(coords: { accuracy: number; speed: number }): Promise<unknown[]> {
  const fixes: unknown[] = [];
  const stopWatching = await service.watchFixes(NOTIFICATION, (fix) => fixes.push(fix));
  await deliverLocation(coords);
  await stopWatching();
  return fixes;
}

function setDeviceState(isEnabled: boolean, permission: object): void {
  const response = permission as Location.LocationPermissionResponse;
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response);
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

it.each([
  ['granted', true, { granted: true }],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['undetermined', true, { granted: false, status: 'undetermined', canAskAgain: true }],
  ['denied', true, { granted: false, status: 'denied', canAskAgain: false }],
  ['servicesOff', false, { granted: false, status: 'denied' }],
])('reports access as %s (services enabled: %s, %j)', async (expected, isEnabled, permission) => {
  setDeviceState(isEnabled, permission);
  expect(await service.getAccess()).toBe(expected);
});

it('offers the prompt again after a one-time permission has expired on Android', async () => {
  setDeviceState(true, { granted: false, status: 'denied', canAskAgain: true });
  expect(await service.getAccess()).toBe('undetermined');
});

it('keeps a declined prompt as denied although Android allows another', async () => {
  const declinedService = createLocationService();
  setDeviceState(true, { granted: false, status: 'denied', canAskAgain: true });
  await declinedService.requestAccess();
  expect(await declinedService.getAccess()).toBe('denied');
});

it("opens Android's Location switch when it is off", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setDeviceState(false, { granted: true });
  await service.openSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

it.each([
  ['android', true],
  ['ios', false],
] as const)(
  "opens the app's settings on %s (services enabled: %s)",
  async (platform, isEnabled) => {
    jest.replaceProperty(Platform, 'OS', platform);
    setDeviceState(isEnabled, { granted: false });
    await service.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

it('reports a negative speed as unknown', async () => {
  expect(await collectFixes({ accuracy: 5, speed: -1 })).toMatchObject([{ speedMps: null }]);
});

it.each([-1, 0])('drops a position with an accuracy of %i', async (accuracy) => {
  expect(await collectFixes({ accuracy, speed: 3 })).toEqual([]);
});

it('keeps updates running until the last listener stops', async () => {
  const stopFirst = await service.watchFixes(NOTIFICATION, jest.fn());
  const stopSecond = await service.watchFixes(NOTIFICATION, jest.fn());
  await stopFirst();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  await stopSecond();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

it('stops updates that a killed process left running', async () => {
  await deliverLocation({ accuracy: 5, speed: 3 });
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});
