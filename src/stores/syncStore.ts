import { createStore, type StoreApi } from 'zustand';

import { countPendingChanges, markDelivered } from '../database/watchSync';
import { SYNC_FORMAT_VERSION, type PhoneMessage } from '../domain/syncMessage';
import { hasWatchApp, type SyncProgress } from '../domain/syncStatus';
import { createTaskQueue } from '../domain/taskQueue';
import { reportError } from '../services/reportError';
import type { ContextMessage } from '../services/watchLink';
import type { StoreDependencies } from './storeDependencies';
import { receiveRecords, type ReceiveResult } from './sync/receiveRecords';
import { sendChanges } from './sync/sendChanges';

const LAST_SYNCED_AT_KEY = 'watchLastSyncedAt';

interface SyncState extends SyncProgress, Omit<ReceiveResult, 'acknowledgedCount'> {
  /** Receives, then sends. It never rejects: a failure is in the state when it resolves. */
  syncNow(): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

/** Creates the store and starts the first sync. docs/sync.md describes the protocol. */
export function createSyncStore({
  services: { watch, appState, clock, keyValueStorage },
  database,
  settings,
  userData,
}: Pick<StoreDependencies, 'services' | 'database' | 'settings' | 'userData'>): SyncStore {
  const store = createStore<SyncState>(() => ({
    connection: watch.channel.getConnection(),
    lastSyncedAt: null,
    pendingChangeCount: 0,
    newerRecordCount: 0,
    invalidRecordCount: 0,
    hasReceiveFailed: false,
    hasSendFailed: false,
    syncNow,
  }));
  /** Messages that have reached the watch and are not marked in the database yet. */
  const deliveredMessages: PhoneMessage[] = [];
  let sentContextJson: string | null = null;
  const enqueueTask = createTaskQueue();

  async function loadLastSyncedAt(): Promise<void> {
    try {
      store.setState({
        lastSyncedAt: Number(await keyValueStorage.getItem(LAST_SYNCED_AT_KEY)) || null,
      });
    } catch (error) {
      reportError('Reading the time of the last sync failed', error);
    }
  }

  async function saveLastSyncedAt(): Promise<void> {
    const lastSyncedAt = clock.getWallTimeMs();
    store.setState({ lastSyncedAt });
    await keyValueStorage.setItem(LAST_SYNCED_AT_KEY, String(lastSyncedAt));
  }

  async function receiveFromWatch(): Promise<void> {
    const { acknowledgedCount, ...rejectedCounts } = await receiveRecords(watch.link, userData);
    store.setState(rejectedCounts);
    if (acknowledgedCount > 0 || store.getState().connection === 'reachable') {
      await saveLastSyncedAt();
    }
  }

  async function recordDeliveries(): Promise<void> {
    const messages = deliveredMessages.splice(0);
    if (messages.length === 0) return;
    // `sync_state` is on no screen, and `userData.commit` would start another send.
    await database.transact(async (connection) => {
      for (const message of messages) await markDelivered(connection, message);
    });
    await saveLastSyncedAt();
  }

  async function sendContext(): Promise<void> {
    const { activeGoal, calibration } = userData.getState();
    const message: ContextMessage = {
      version: SYNC_FORMAT_VERSION,
      type: 'context',
      goal: activeGoal,
      units: settings.getState().settings.units,
      calibration,
    };
    const contextJson = JSON.stringify(message);
    if (contextJson === sentContextJson) return;
    await watch.channel.sendContext(message);
    sentContextJson = contextJson;
  }

  async function sendToWatch(): Promise<void> {
    await recordDeliveries();
    if (!hasWatchApp(store.getState().connection)) return;
    const pendingChangeCount = await database.execute(countPendingChanges);
    store.setState({ pendingChangeCount });
    if (pendingChangeCount > 0) await sendChanges(watch.channel, database);
    await sendContext();
  }

  /** Runs `task` after every earlier one, and sets `failureFlag` to whether it threw. */
  function enqueueTransfer(
    task: () => Promise<void>,
    failureFlag: 'hasReceiveFailed' | 'hasSendFailed',
  ): Promise<void> {
    return enqueueTask(async () => {
      try {
        await task();
        store.setState({ [failureFlag]: false });
      } catch (error) {
        reportError('Syncing with the watch failed; the records stay pending', error);
        store.setState({ [failureFlag]: true });
      }
    });
  }

  function enqueueSend(): Promise<void> {
    return enqueueTransfer(sendToWatch, 'hasSendFailed');
  }

  function syncNow(): Promise<void> {
    store.setState({ connection: watch.channel.getConnection() });
    // The watch may be another one, or its app may have been installed again.
    sentContextJson = null;
    void enqueueTransfer(receiveFromWatch, 'hasReceiveFailed');
    return enqueueSend();
  }

  watch.channel.subscribe(() => void syncNow());
  watch.channel.subscribeToDeliveries((message) => {
    deliveredMessages.push(message);
    void enqueueSend();
  });
  appState.subscribe((isForeground) => {
    if (isForeground) void syncNow();
  });
  userData.subscribe(() => void enqueueSend());
  settings.subscribe(() => void enqueueSend());
  void enqueueTask(loadLastSyncedAt);
  void syncNow();
  return store;
}
