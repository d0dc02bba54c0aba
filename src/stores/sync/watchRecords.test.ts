import { readFileSync } from 'node:fs';

import { buildGoal } from '../../../dev/sample/records';
import { buildRejectedMessages } from '../../../dev/sample/watchMessages';
import { openSyncedPhone } from '../../../dev/testing/syncedPhone';
import { flushPromises } from '../../../dev/testing/testServices';
import { readUserRecords, restoreUserRecords } from '../../database/userRecords';

function readFixture(name: string) {
  return JSON.parse(readFileSync(`fixtures/sync/${name}.json`, 'utf8'));
}

const OFFLINE_RUN = readFixture('offline-run');

async function openPhoneWithGoal() {
  const phone = await openSyncedPhone();
  await phone.stores.userData.getState().saveGoal(buildGoal());
  return phone;
}

describe('the estimate', () => {
  test('uses an eligible watch run', async () => {
    const phone = await openPhoneWithGoal();
    await phone.receive(OFFLINE_RUN);
    // 12.6 km/h is just above level 9, which is run at 12.5 km/h.
    expect(phone.stores.estimate.getState().result).toMatchObject({ estimatedLevel: 9 });
  });

  test('drops a run that is deleted on the watch', async () => {
    const phone = await openPhoneWithGoal();
    await phone.receive(OFFLINE_RUN);
    await phone.receive(readFixture('deletion'));
    expect(phone.stores.estimate.getState().result.status).toBe('noEligibleRun');
  });

  test.each(['formal-test', 'rising-rhythm', 'time-only-run'])('ignores a %s', async (name) => {
    const phone = await openPhoneWithGoal();
    await phone.receive(readFixture(name));
    expect(await phone.listSessions()).toHaveLength(1);
    expect(phone.stores.estimate.getState().result.status).toBe('noEligibleRun');
  });
});

test('Personal Guide follows a watch calibration', async () => {
  const phone = await openSyncedPhone();
  await phone.receive(readFixture('calibration'));
  phone.stores.hapticGuide.getState().selectGuide('personal');
  phone.stores.hapticGuide.getState().setTargetSpeed(9);
  expect(phone.stores.hapticGuide.getState().status).toEqual({ type: 'pulsing', cadenceSpm: 166 });
});

describe('after Delete all', () => {
  async function receiveThenDeleteAll(...messages: object[]) {
    const phone = await openSyncedPhone();
    await phone.receive(...messages);
    const records = await phone.stores.userData.getState().read(readUserRecords);
    await phone.stores.backup.getState().deleteAllData();
    await flushPromises();
    return { phone, records };
  }

  test('a session that the watch resends does not come back', async () => {
    const { phone } = await receiveThenDeleteAll(OFFLINE_RUN);
    await phone.receive(OFFLINE_RUN);
    expect(await phone.listSessions()).toEqual([]);
  });

  test('a calibration that the watch resends does not come back', async () => {
    const { phone } = await receiveThenDeleteAll(readFixture('calibration'));
    await phone.receive(readFixture('calibration'));
    expect(phone.stores.userData.getState().calibration).toBeNull();
  });

  test('a resent record is acknowledged, so that the watch stops sending it', async () => {
    const { phone } = await receiveThenDeleteAll(OFFLINE_RUN);
    await phone.receive(OFFLINE_RUN);
    expect(phone.listDelivered('ack')).toHaveLength(2);
  });

  test('a session that the phone never had still arrives', async () => {
    const { phone } = await receiveThenDeleteAll(readFixture('calibration'));
    await phone.receive(OFFLINE_RUN);
    expect(await phone.listSessions()).toHaveLength(1);
  });

  test('no deletion is sent to the watch', async () => {
    const { phone } = await receiveThenDeleteAll(OFFLINE_RUN);
    expect(phone.listDelivered('deletion')).toEqual([]);
  });

  test('rejected records are gone from the inbox and from the status', async () => {
    const { phone } = await receiveThenDeleteAll(...buildRejectedMessages());
    expect(phone.module.storage.inbox.size).toBe(0);
    const state = phone.stores.sync.getState();
    expect(state).toMatchObject({ newerRecordCount: 0, invalidRecordCount: 0 });
  });

  test('a backup restores watch sessions', async () => {
    const { phone, records } = await receiveThenDeleteAll(OFFLINE_RUN);
    const { commit } = phone.stores.userData.getState();
    await commit((connection) => restoreUserRecords(connection, records));
    expect(await phone.listSessions()).toEqual([OFFLINE_RUN.record.session]);
  });
});
