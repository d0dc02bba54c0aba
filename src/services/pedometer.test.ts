import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createPedometerService } from './pedometer';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
  },
}));

const pedometerMock = jest.mocked(Pedometer);

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

describe('requestAccess', () => {
  it('reports a device without a step counter as missing', async () => {
    pedometerMock.isAvailableAsync.mockResolvedValue(false);
    expect(await createPedometerService().requestAccess()).toBe('missing');
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('maps a permission with granted = %s to %s', async (granted, expectedAccess) => {
    pedometerMock.isAvailableAsync.mockResolvedValue(true);
    pedometerMock.requestPermissionsAsync.mockResolvedValue({
      granted,
    } as Pedometer.PermissionResponse);
    expect(await createPedometerService().requestAccess()).toBe(expectedAccess);
  });
});

describe('queryStepCount', () => {
  it('queries the exact window on iOS', async () => {
    pedometerMock.getStepCountAsync.mockImplementation(async (start, end) => ({
      steps: (end.getTime() - start.getTime()) / 500,
    }));
    expect(await createPedometerService().queryStepCount(1000, 31_000)).toBe(60);
  });

  it('returns null on Android, where the query would throw', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pedometerMock.getStepCountAsync.mockRejectedValue(new Error('Not supported'));
    expect(await createPedometerService().queryStepCount(1000, 31_000)).toBeNull();
  });
});
