import { watchPositionAsync, type LocationObject } from 'expo-location';

import { createForegroundLocationService } from './foregroundLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  watchPositionAsync: jest.fn(),
}));

const NOTIFICATION = { title: 'Title', body: 'Body' };
const subscription = { remove: jest.fn() };

beforeEach(() => jest.mocked(watchPositionAsync).mockReset().mockResolvedValue(subscription));

it('delivers a watched position as a fix', async () => {
  const listener = jest.fn();
  await createForegroundLocationService().watchFixes(NOTIFICATION, listener);
  const [[, handleLocation]] = jest.mocked(watchPositionAsync).mock.calls;

  const coords = { latitude: 1, longitude: 2, accuracy: 5, speed: 3 };
  handleLocation({ timestamp: 1000, coords } as LocationObject);

  expect(listener.mock.calls).toEqual([
    [{ timestampMs: 1000, latitude: 1, longitude: 2, accuracyM: 5, speedMps: 3 }],
  ]);
});

it('removes the subscription when it is stopped', async () => {
  const stopWatching = await createForegroundLocationService().watchFixes(NOTIFICATION, jest.fn());

  await stopWatching();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
