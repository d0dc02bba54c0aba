import { buildCalibration, buildGoal, buildRun, buildTest } from '../../../dev/sample/records';
import { buildSessionMessage } from '../../../dev/sample/watchMessages';
import { openSyncedPhone } from '../../../dev/testing/syncedPhone';
import { createTestStores, flushPromises, killProcess } from '../../../dev/testing/testServices';
import { mergeSessionRecord } from '../../database/sessionRecords';
import { getSyncStatus } from '../../domain/syncStatus';

const session = buildTest({ device: 'watch' });

async function openPhoneWithSession(watch: 'synced' | 'waiting') {
  const phone = await openSyncedPhone({ watch });
  await phone.receive(buildSessionMessage(session));
  phone.module.storage.outbox.clear();
  return phone;
}

async function deleteWhileUnreachable() {
  const phone = await openPhoneWithSession('waiting');
  await phone.stores.userData.getState().deleteSession(session);
  await flushPromises();
  return phone;
}

describe('changes to watch sessions', () => {
  test('an edit is sent once', async () => {
    const phone = await openPhoneWithSession('synced');
    await phone.stores.userData.getState().updateSession({ ...session, reachedShuttle: 1 });
    await flushPromises();
    await phone.stores.sync.getState().syncNow();
    expect(phone.listDelivered('edit')).toMatchObject([{ session: { reachedShuttle: 1 } }]);
  });

  test('a deletion is sent once', async () => {
    const phone = await openPhoneWithSession('synced');
    await phone.stores.userData.getState().deleteSession(session);
    await flushPromises();
    await phone.stores.sync.getState().syncNow();
    expect(phone.listDelivered('deletion')).toMatchObject([{ tombstone: { id: session.id } }]);
  });

  test("the deletion of the phone's own session is not sent", async () => {
    const phone = await openSyncedPhone();
    await phone.stores.userData.getState().deleteSession(buildRun());
    await flushPromises();
    expect(phone.module.deliveredMessages).toEqual([]);
  });

  test('the status is waiting until the change is delivered', async () => {
    const phone = await deleteWhileUnreachable();
    expect(getSyncStatus(phone.stores.sync.getState())).toBe('waiting');
  });

  test('a failed transfer is sent again on reachability', async () => {
    const phone = await deleteWhileUnreachable();
    phone.module.storage.outbox.clear();
    phone.module.setConnection('reachable');
    await flushPromises();
    expect(phone.listDelivered('deletion')).toHaveLength(1);
  });

  test('a second edit stays pending when the first is delivered', async () => {
    const phone = await openPhoneWithSession('waiting');
    for (const reachedShuttle of [2, 1]) {
      phone.services.clock.advance(1000);
      await phone.stores.userData.getState().updateSession({ ...session, reachedShuttle });
      await flushPromises();
    }
    const [firstEdit] = phone.module.storage.outbox;
    phone.module.completeTransfer(firstEdit);
    await flushPromises();
    expect(phone.stores.sync.getState().pendingChangeCount).toBe(1);
  });

  test('120 restored sessions are each sent once', async () => {
    const phone = await openSyncedPhone();
    await phone.stores.userData.getState().commit(async (connection) => {
      for (let index = 0; index < 120; index += 1) {
        const record = { session: buildRun({ device: 'watch' }), track: [] };
        await mergeSessionRecord(connection, record, 'phone');
      }
    });
    await flushPromises();
    expect(phone.listDelivered('edit')).toHaveLength(120);
  });
});

describe('the context', () => {
  const goal = buildGoal();
  const calibration = buildCalibration();

  test('is sent at launch', async () => {
    const phone = await openSyncedPhone();
    expect(JSON.parse(phone.module.contextMessage)).toEqual({
      version: 1,
      type: 'context',
      goal: null,
      units: phone.stores.settings.getState().settings.units,
      calibration: null,
    });
  });

  test.each([
    ['goal', goal, ({ userData }) => userData.getState().saveGoal(goal)],
    [
      'calibration',
      calibration,
      ({ userData }) => userData.getState().saveCalibration(calibration),
    ],
    [
      'units',
      'imperial',
      ({ settings }) => settings.getState().updateSettings({ units: 'imperial' }),
    ],
  ])('follows the %s', async (field, expected, applyChange) => {
    const phone = await openSyncedPhone({ locale: 'es-ES' });
    await applyChange(phone.stores);
    await flushPromises();
    expect(JSON.parse(phone.module.contextMessage)[field]).toEqual(expected);
  });

  test('is not sent again after an unrelated commit', async () => {
    const phone = await openSyncedPhone();
    phone.module.contextMessage = null;
    await phone.stores.userData.getState().updateSession(buildRun());
    await flushPromises();
    expect(phone.module.contextMessage).toBeNull();
  });

  test('is sent when the watch app is installed', async () => {
    const phone = await openSyncedPhone({ watch: 'notInstalled' });
    expect(phone.module.contextMessage).toBeNull();
    phone.module.setConnection('unreachable');
    await flushPromises();
    expect(phone.module.contextMessage).not.toBeNull();
  });
});

describe('the time of the last sync', () => {
  test('does not change when the watch is unreachable', async () => {
    const phone = await openSyncedPhone();
    const syncedAt = phone.services.clock.getWallTimeMs();
    phone.module.setConnection('unreachable');
    phone.services.clock.advance(60_000);
    await phone.stores.sync.getState().syncNow();
    expect(phone.stores.sync.getState().lastSyncedAt).toBe(syncedAt);
  });

  test('is kept across launches', async () => {
    const { services } = await openSyncedPhone();
    const stores = await createTestStores(await killProcess(services, 60_000));
    await flushPromises();
    expect(stores.sync.getState().lastSyncedAt).toBe(services.clock.getWallTimeMs());
  });
});
