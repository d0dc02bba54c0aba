import { readFileSync } from 'node:fs';

import { buildCalibration, buildRun, buildTest } from '../../dev/sample/records';
import {
  buildCalibrationMessage,
  buildDeletionMessage,
  buildRejectedMessages,
  buildSessionMessage,
} from '../../dev/sample/watchMessages';
import { openSyncedPhone } from '../../dev/testing/syncedPhone';
import { flushPromises } from '../../dev/testing/testServices';
import { findSessionRecord } from '../database/sessionRecords';
import { getSyncStatus } from '../domain/syncStatus';

const OFFLINE_RUN = JSON.parse(readFileSync('fixtures/sync/offline-run.json', 'utf8'));

afterEach(() => jest.restoreAllMocks());

describe('a run that the watch recorded offline', () => {
  test('is listed once when it is delivered twice', async () => {
    const phone = await openSyncedPhone();
    await phone.receive(OFFLINE_RUN);
    await phone.receive(OFFLINE_RUN);
    expect(await phone.listSessions()).toEqual([OFFLINE_RUN.record.session]);
  });

  test('keeps its track', async () => {
    const phone = await openSyncedPhone();
    await phone.receive(OFFLINE_RUN);
    const record = await findSessionRecord(phone.services.connection, OFFLINE_RUN.id);
    expect(record.track).toEqual(OFFLINE_RUN.record.track);
  });

  test('is acknowledged by id and revision', async () => {
    const phone = await openSyncedPhone();
    await phone.receive(OFFLINE_RUN);
    expect(phone.listDelivered('ack')).toEqual([
      { version: 1, type: 'ack', receipts: [{ id: OFFLINE_RUN.id, revision: 1799572025000 }] },
    ]);
  });
});

describe('sync starts', () => {
  test('at launch', async () => {
    const phone = await openSyncedPhone({ watch: 'queued' });
    expect(await phone.listSessions()).toHaveLength(2);
  });

  test.each([
    ['on foreground', (phone) => phone.services.appState.setForeground(true)],
    ['on reachability', (phone) => phone.module.setConnection('reachable')],
    ['on request', (phone) => phone.stores.sync.getState().syncNow()],
  ])('%s', async (_name, trigger) => {
    const phone = await openSyncedPhone({ watch: 'waiting' });
    const { id, revision } = OFFLINE_RUN;
    phone.module.storage.inbox.set(id, { revision, json: JSON.stringify(OFFLINE_RUN) });
    trigger(phone);
    await flushPromises();
    expect(await phone.listSessions()).toHaveLength(1);
  });
});

describe('when the commit fails', () => {
  async function receiveOnFullDisk() {
    const phone = await openSyncedPhone();
    phone.services.faults.add('diskFull');
    await phone.receive(OFFLINE_RUN);
    return phone;
  }

  test('nothing is acknowledged', async () => {
    const phone = await receiveOnFullDisk();
    expect(phone.listDelivered('ack')).toEqual([]);
  });

  test('the status is failed', async () => {
    const phone = await receiveOnFullDisk();
    expect(getSyncStatus(phone.stores.sync.getState())).toBe('failed');
  });

  test('the next sync stores the record and clears the failure', async () => {
    const phone = await receiveOnFullDisk();
    phone.services.faults.clear();
    await phone.stores.sync.getState().syncNow();
    expect(await phone.listSessions()).toHaveLength(1);
    expect(getSyncStatus(phone.stores.sync.getState())).toBe('synced');
  });
});

describe('when the ack fails', () => {
  test('the second pull leaves one row', async () => {
    const phone = await openSyncedPhone({ watch: 'failed' });
    await phone.receive(OFFLINE_RUN);
    await phone.stores.sync.getState().syncNow();
    expect(await phone.listSessions()).toHaveLength(1);
  });

  test('a session deleted on the phone stays deleted after the third pull', async () => {
    const phone = await openSyncedPhone({ watch: 'failed' });
    await phone.receive(OFFLINE_RUN);
    await phone.stores.sync.getState().syncNow();
    await phone.stores.userData.getState().deleteSession(OFFLINE_RUN.record.session);
    phone.module.isFailing = false;
    await phone.stores.sync.getState().syncNow();
    expect(await phone.listSessions()).toEqual([]);
    expect(phone.module.storage.inbox.size).toBe(0);
  });
});

describe('merging', () => {
  const session = buildTest({ device: 'watch' });
  const lowered = { ...session, reachedShuttle: 2, updatedAt: session.updatedAt + 1 };

  test('a record edited between pullPending and ack is not lost', async () => {
    const phone = await openSyncedPhone();
    const { pullPending } = phone.module;
    jest.spyOn(phone.module, 'pullPending').mockImplementationOnce(async () => {
      const messages = await pullPending();
      phone.module.receiveMessage(JSON.stringify(buildSessionMessage(lowered)));
      return messages;
    });
    await phone.receive(buildSessionMessage(session));
    expect(await phone.listSessions()).toEqual([lowered]);
  });

  test('an earlier revision that arrives late changes nothing', async () => {
    const phone = await openSyncedPhone();
    await phone.receive(buildSessionMessage(lowered));
    await phone.receive(buildSessionMessage(session));
    expect(await phone.listSessions()).toEqual([lowered]);
  });

  test("the phone's edit wins a tie", async () => {
    const phone = await openSyncedPhone();
    await phone.receive(buildSessionMessage(session));
    await phone.stores.userData.getState().updateSession({ ...session, reachedShuttle: 1 });
    await phone.receive(buildSessionMessage(lowered));
    expect(await phone.listSessions()).toEqual([{ ...lowered, reachedShuttle: 1 }]);
  });

  test('a deletion that overtakes its session keeps the session out', async () => {
    const phone = await openSyncedPhone();
    await phone.receive(buildDeletionMessage(session.id, session.updatedAt + 1));
    await phone.receive(buildSessionMessage(session));
    expect(await phone.listSessions()).toEqual([]);
  });

  test('a goal id that the phone does not know becomes null', async () => {
    const phone = await openSyncedPhone();
    await phone.receive(buildSessionMessage(buildRun({ goalId: phone.services.createId() })));
    expect(await phone.listSessions()).toMatchObject([{ goalId: null }]);
  });

  test("an older watch calibration does not replace the phone's", async () => {
    const phone = await openSyncedPhone();
    const calibration = buildCalibration();
    await phone.stores.userData.getState().saveCalibration(calibration);
    const older = buildCalibration({ createdAt: calibration.createdAt - 1 });
    await phone.receive(buildCalibrationMessage(older));
    expect(phone.stores.userData.getState().calibration).toEqual(calibration);
  });
});

describe('a newer and an invalid record', () => {
  async function receiveMixedInbox() {
    const phone = await openSyncedPhone();
    await phone.receive(...buildRejectedMessages(), OFFLINE_RUN);
    return phone;
  }

  test('block no other record', async () => {
    const phone = await receiveMixedInbox();
    expect(await phone.listSessions()).toEqual([OFFLINE_RUN.record.session]);
  });

  test('are not acknowledged', async () => {
    const phone = await receiveMixedInbox();
    const receipts = phone.listDelivered('ack').flatMap((ack) => ack.receipts);
    expect(receipts.map(({ id }) => id)).toEqual([OFFLINE_RUN.id]);
  });

  test('are counted separately', async () => {
    const phone = await receiveMixedInbox();
    const state = phone.stores.sync.getState();
    expect(state).toMatchObject({ newerRecordCount: 1, invalidRecordCount: 1 });
  });
});
