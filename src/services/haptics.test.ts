import * as Haptics from 'expo-haptics';

import { createHapticsService } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const service = createHapticsService();

it.each([
  ['light', 'light'],
  ['medium', 'medium'],
  ['strong', 'heavy'],
] as const)('plays a %s pulse as a %s impact', async (strength, expectedStyle) => {
  await service.playPulse(strength);

  expect(Haptics.impactAsync).toHaveBeenLastCalledWith(expectedStyle);
});

it('plays a signal as the success pattern', async () => {
  await service.playSignal();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
