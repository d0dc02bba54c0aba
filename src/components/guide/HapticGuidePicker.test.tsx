import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';

async function openPicker(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await openTab('Train');
  await pressControl('New');
  return app;
}

describe('the haptic guide picker', () => {
  it('opens the calibration for Personal when there is none', async () => {
    await openPicker();
    await pressControl('Personal');
    expect(screen.getByText('Find your step rhythm')).toBeOnTheScreen();
  });

  it('previews the Quick Guide cadence as approximate', async () => {
    await openPicker();
    await typeText('Speed', '10');
    await pressControl('Quick');
    expect(screen.getByText(/^180 steps\/min .* approximate rhythm/)).toBeOnTheScreen();
  });

  it('warns before a session whose speed is outside the calibration', async () => {
    await openPicker({ sample: 0 });
    await typeText('Speed', '14');
    await pressControl('Personal');
    expect(screen.getByText('Outside calibration.')).toBeOnTheScreen();
  });

  it('stores that the user felt the test pulses', async () => {
    const { stores } = await openPicker();
    await pressControl('Quick');
    await pressControl('Play test pulses');
    await pressControl('I felt them');
    expect(stores.settings.getState().settings.hapticSupport).toBe('confirmed');
  });

  it('disables the guides when the device rejects the test pulse', async () => {
    const { services } = await openPicker();
    services.haptics.playPulse = () => Promise.reject(new Error('No vibrator'));
    await pressControl('Quick');
    await pressControl('Play test pulses');
    expect(screen.getByLabelText('Quick')).toBeDisabled();
  });
});
