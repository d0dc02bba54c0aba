import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../../dev/testing/renderApp';

/** Starts a run, then makes its screen throw until the returned spy is restored. */
async function crashLiveRun() {
  const app = await renderApp({ goal: 'gb-scottish-fire' });
  await pressControl(/^Run · /);
  await pressControl('Start anyway');
  await advanceTime(app, 15_000);
  const formatSpy = jest
    .spyOn(Intl.NumberFormat.prototype, 'format', 'get')
    .mockImplementation(() => {
      throw new Error('Formatting failed');
    });
  await advanceTime(app, 5000);
  return { app, formatSpy };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('a render error', () => {
  it('replaces the navigator with an explanation', async () => {
    await crashLiveRun();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns on Retry to the run, which went on recording', async () => {
    const { app, formatSpy } = await crashLiveRun();
    await advanceTime(app, 10_000);

    formatSpy.mockRestore();
    await pressControl('Retry');

    expect(screen.getByText('0:25')).toBeOnTheScreen();
  });
});
