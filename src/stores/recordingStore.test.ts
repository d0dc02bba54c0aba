import { buildRun, buildTrack } from '../../dev/sample/records';
import { createTestServices, createTestStores, killProcess } from '../../dev/testing/testServices';
import { findSessionRecord } from '../database/sessionRecords';

const session = buildRun();
const track = buildTrack(session);
const checkpoint = { session, track, resumeState: { activeS: 600 } };

let services;
let recording;

beforeEach(async () => {
  services = await createTestServices();
  recording = (await createTestStores(services)).recording;
});

async function relaunchApp() {
  services = await killProcess(services);
  return (await createTestStores(services)).recording.getState().phase;
}

describe('checkpoints', () => {
  it('are offered after a kill with every point', async () => {
    await recording.getState().writeCheckpoint({ ...checkpoint, track: track.slice(0, 50) });
    await recording.getState().writeCheckpoint(checkpoint);

    expect(await relaunchApp()).toEqual({ status: 'interrupted', checkpoint });
  });

  it('are offered again after a second kill at the prompt', async () => {
    await recording.getState().writeCheckpoint(checkpoint);
    await relaunchApp();

    expect(await relaunchApp()).toEqual({ status: 'interrupted', checkpoint });
  });

  it('catch up with the points of a failed write', async () => {
    services.faults.add('diskFull');
    await recording.getState().writeCheckpoint({ ...checkpoint, track: track.slice(0, 50) });
    services.faults.clear();

    await recording.getState().writeCheckpoint(checkpoint);

    expect((await relaunchApp()).checkpoint.track).toEqual(track);
  });

  it('report a failed write', async () => {
    services.faults.add('diskFull');

    await recording.getState().writeCheckpoint(checkpoint);

    expect(recording.getState().hasCheckpointError).toBe(true);
  });

  it('are not offered once the session is saved, even when written late', async () => {
    await recording.getState().saveSession({ session, track });
    await recording.getState().writeCheckpoint(checkpoint);

    expect(await relaunchApp()).toEqual({ status: 'idle' });
  });

  it('are not offered once the session is discarded', async () => {
    await recording.getState().writeCheckpoint(checkpoint);

    await recording.getState().abandonSession(session.id, 'idle');

    expect(await relaunchApp()).toEqual({ status: 'idle' });
  });
});

describe('an invalid checkpoint', () => {
  it.each([
    `UPDATE checkpoints SET session = '{}'`,
    `UPDATE checkpoints SET resume_state = '{'`,
    `UPDATE checkpoint_points SET points = '[['`,
  ])('does not prevent the launch after %s', async (sql) => {
    await recording.getState().writeCheckpoint(checkpoint);
    services.sqlite.run(sql);

    expect(await relaunchApp()).toEqual({ status: 'idle' });
  });

  it('does not hide an earlier valid one', async () => {
    await recording.getState().writeCheckpoint(checkpoint);
    services.sqlite.run(`INSERT INTO checkpoints VALUES (?, '{}', '{}', 0)`, [buildRun().id]);

    expect(await relaunchApp()).toEqual({ status: 'interrupted', checkpoint });
  });
});

describe('a save on a full disk', () => {
  beforeEach(async () => {
    await recording.getState().writeCheckpoint(checkpoint);
    services.faults.add('diskFull');
    await recording.getState().saveSession({ session, track });
  });

  it('keeps the checkpoint', async () => {
    expect((await relaunchApp()).status).toBe('interrupted');
  });

  it('stores the whole record on a retry', async () => {
    services.faults.clear();

    await recording.getState().saveSession(recording.getState().phase.record);

    expect(await findSessionRecord(services.connection, session.id)).toEqual({ session, track });
  });
});
