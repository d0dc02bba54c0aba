import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
  type RenderedApp,
} from '../../../dev/testing/renderApp';
import { killProcess } from '../../../dev/testing/testServices';
import { COUNTDOWN_S } from '../../domain/audio/cueTrack';

/** Starts a session from Train and records 30 s of it. */
async function recordSession(activityLabel: RegExp, startLabel: string): Promise<RenderedApp> {
  const app = await renderApp({ goal: 'gb-scottish-fire' });
  await pressControl(activityLabel);
  await pressControl(startLabel);
  await advanceTime(app, (COUNTDOWN_S + 30) * 1000);
  return app;
}

function recordRun(): Promise<RenderedApp> {
  return recordSession(/^Run · /, 'Start anyway');
}

async function killAndRelaunch({ services }: RenderedApp): Promise<RenderedApp> {
  screen.unmount();
  return renderApp({ services: await killProcess(services, 60_000) });
}

describe('the recovery prompt', () => {
  it('opens at launch after a kill', async () => {
    await killAndRelaunch(await recordRun());

    expect(screen.getByText('Your run was interrupted')).toBeOnTheScreen();
  });

  it('resumes a run from its checkpoint, without the time since the kill', async () => {
    const app = await killAndRelaunch(await recordRun());
    const { durationS } = app.stores.recording.getState().phase.checkpoint.session;

    await pressControl('Resume');
    await advanceTime(app, 10_000);

    expect(screen.getByText(`0:${Math.floor(durationS) + 10}`)).toBeOnTheScreen();
  });

  it('resumes a test as practice', async () => {
    await killAndRelaunch(await recordSession(/^Formal Test · /, 'Lane marked, warmed up: start'));

    await pressControl('Resume as practice');

    expect(screen.getByText('Beep Rhythm · EXACT')).toBeOnTheScreen();
  });

  it('says when a practice cannot be resumed', async () => {
    const { services } = await killAndRelaunch(
      await recordSession(/^Beep Rhythm · /, 'Start practice'),
    );
    services.audio.isFailing = true;

    await pressControl('Resume');

    expect(screen.getByText('This session could not be resumed')).toBeOnTheScreen();
  });

  it('marks a partial save as interrupted', async () => {
    await killAndRelaunch(await recordRun());

    await pressControl('Save partial');

    expect(await screen.findByText('Interrupted')).toBeOnTheScreen();
  });

  it('keeps the session when Discard is cancelled', async () => {
    await killAndRelaunch(await recordRun());

    await pressControl('Discard session');
    await pressInDialog('Cancel');

    expect(screen.getByLabelText('Save partial')).toBeOnTheScreen();
  });

  it('neither offers nor lists a discarded session at the next launch', async () => {
    const app = await killAndRelaunch(await recordRun());

    await pressControl('Discard session');
    await pressInDialog('Discard');
    await killAndRelaunch(app);
    await openTab('Analysis');

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  async function stopRunOnFullDisk(): Promise<RenderedApp> {
    const app = await recordRun();
    app.services.faults.add('diskFull');
    await pressControl('Stop');
    await pressInDialog('Stop and save');
    return app;
  }

  it('shows a warning during the session', async () => {
    const app = await recordRun();

    app.services.faults.add('diskFull');
    await advanceTime(app, 15_000);

    expect(screen.getByText('Progress is not being saved')).toBeOnTheScreen();
  });

  it('keeps the session on screen while Retry fails', async () => {
    await stopRunOnFullDisk();

    await pressControl('Retry');

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  it('saves the session on Retry once there is space', async () => {
    const { services } = await stopRunOnFullDisk();

    services.faults.clear();
    await pressControl('Retry');

    expect(await screen.findByLabelText('Delete session')).toBeOnTheScreen();
  });
});
