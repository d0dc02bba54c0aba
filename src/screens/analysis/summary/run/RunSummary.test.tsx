import { screen } from '@testing-library/react-native';

import { buildRun, buildTrack } from '../../../../../dev/sample/records';
import { pressControl, renderApp } from '../../../../../dev/testing/renderApp';
import type { RunSession } from '../../../../domain/session';

/** Reaches the summary by saving `session` from the recovery prompt. */
async function openSummary(session: RunSession, locale?: string): Promise<void> {
  const checkpoint = { session, track: buildTrack(session), resumeState: null };
  await renderApp({
    locale,
    seed: ({ recording }) => recording.getState().interruptSession(checkpoint),
  });
  await pressControl('Save partial');
}

it('shows the best six minutes of an eligible run', async () => {
  await openSummary(buildRun());
  expect(await screen.findByText('Eligible for estimates')).toBeOnTheScreen();
  expect(screen.getByText('5:00 min/km · 1.20 km')).toBeOnTheScreen();
});

it('gives the reason for an ineligible run', async () => {
  await openSummary(buildRun({ gpsQuality: 'poor', eligible: false }));
  expect(await screen.findByText(/^GPS was weak or missing/)).toBeOnTheScreen();
});

it('splits by the mile with imperial units', async () => {
  await openSummary(buildRun(), 'en-US');
  expect(await screen.findByLabelText(/^Split 1 · 1\.00 mi · 8:0\d min\/mi$/)).toBeOnTheScreen();
});

it('compares only the work phases with the target', async () => {
  await openSummary(
    buildRun({
      durationS: 180,
      distanceM: 480,
      workout: { mode: 'intervals', targetSpeedKmh: 12, workS: 60, recoveryS: 60, repeats: 2 },
      phases: [
        { type: 'work', durationS: 60, distanceM: 200 },
        { type: 'recovery', durationS: 60, distanceM: 100 },
        { type: 'work', durationS: 60, distanceM: 180 },
      ],
    }),
  );
  expect(await screen.findByLabelText('5:16 work pace')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 on pace')).toBeOnTheScreen();
});

it('shows no pace for a time-only run', async () => {
  await openSummary(
    buildRun({ distanceM: null, gpsQuality: 'none', bestSustainedSpeedKmh: null, eligible: false }),
  );
  await screen.findByText('Time only · no distance recorded');
  expect(screen.queryByText(/min\/km/)).toBeNull();
});
