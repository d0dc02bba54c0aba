import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
  typeText,
  type RenderedApp,
} from '../../../../dev/testing/renderApp';

const STAGE_MS = 53_000;

async function openCalibration(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await openTab('Train');
  await pressControl(/^Calibrate · /);
  return app;
}

async function runStage(app: RenderedApp) {
  await pressControl('Start');
  await advanceTime(app, STAGE_MS);
}

async function openFirstReview(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await openCalibration(options);
  await pressControl('Continue');
  await runStage(app);
  return app;
}

describe('choosing speeds', () => {
  it('names the valid range for a speed of 30', async () => {
    await openCalibration();
    await typeText('Speed 3', '30');
    await pressControl('Continue');
    expect(screen.getByText('Enter a speed from 4 to 25 km/h.')).toBeOnTheScreen();
  });

  it('keeps at least two speeds', async () => {
    await openCalibration();
    await pressControl('Remove the last');
    expect(screen.queryByLabelText('Remove the last')).toBeNull();
  });

  it('allows at most five speeds', async () => {
    await openCalibration();
    await pressControl('Add a speed');
    await pressControl('Add a speed');
    expect(screen.queryByLabelText('Add a speed')).toBeNull();
  });

  it('keeps the typed speeds when the user returns to change them', async () => {
    await openCalibration();
    await typeText('Speed 1', '7,5');
    await pressControl('Continue');
    await pressControl('Change speeds');
    expect(screen.getByLabelText('Speed 1')).toHaveDisplayValue('7.5');
  });
});

describe('reviewing a count', () => {
  it('lets the user replace the count of the sensor', async () => {
    const { stores } = await openFirstReview();
    await pressControl('Enter my own count');
    await typeText('Steps in 30 seconds', '84');
    await pressControl('Use this count');
    expect(stores.calibration.getState().flow?.stages[0].cadenceSpm).toBe(168);
  });

  it('names the valid range for a count typed per minute', async () => {
    await openFirstReview({ pedometer: 'denied' });
    await typeText('Steps in 30 seconds', '170');
    await pressControl('Use this count');
    expect(screen.getByText('Enter a whole number from 30 to 130.')).toBeOnTheScreen();
  });

  it('warns about a count of one foot', async () => {
    await openFirstReview({ pedometer: 'missing' });
    await typeText('Steps in 30 seconds', '42');
    expect(screen.getByText('That is low for running')).toBeOnTheScreen();
  });

  it('warns when the GPS pace was far from the target', async () => {
    await openFirstReview();
    expect(screen.getByText('GPS measured 5:00 min/km')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  async function openResult() {
    const app = await openFirstReview();
    await pressControl('Use this count');
    await runStage(app);
    await pressControl('Use this count');
    await pressControl('Finish with 2 speeds');
    return app;
  }

  it('shows the range that it covers', async () => {
    await openResult();
    expect(screen.getByText('Covers 8.0–10.0 km/h · 7:30–6:00 min/km')).toBeOnTheScreen();
  });

  it('can be saved again after a failed write', async () => {
    const { services, stores } = await openResult();
    services.faults.add('diskFull');
    await pressControl('Save calibration');
    await pressInDialog('Close');
    services.faults.delete('diskFull');
    await pressControl('Save calibration');
    expect(stores.userData.getState().calibration?.points).toHaveLength(2);
  });
});
