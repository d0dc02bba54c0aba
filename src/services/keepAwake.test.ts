import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { flushPromises } from '../../dev/testing/testServices';
import { createKeepAwakeService } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

// Both native modules keep the display on while this set has any tag.
const activeTags = new Set<string | undefined>();

beforeEach(() => {
  activeTags.clear();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
});

it('keeps the display on while a second holder remains', () => {
  const service = createKeepAwakeService();
  const releaseFirst = service.acquire();
  service.acquire();

  releaseFirst();

  expect(activeTags.size).toBe(1);
});

it('lets the display lock after the last holder releases', () => {
  const release = createKeepAwakeService().acquire();

  release();

  expect(activeTags.size).toBe(0);
});

it('reports a refused activation', async () => {
  const error = new Error('No current activity');
  jest.mocked(activateKeepAwakeAsync).mockRejectedValue(error);

  createKeepAwakeService().acquire();
  await flushPromises();

  expect(console.warn).toHaveBeenCalledWith('Keep-awake change failed', error);
});
