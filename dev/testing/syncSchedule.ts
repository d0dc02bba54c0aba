import { selectSessions } from '../../src/database/sessions';
import { getEditTimestamp, type Session, type TestSession } from '../../src/domain/session';
import type { WatchMessage } from '../../src/domain/syncMessage';
import { createManualClock } from '../fakes/manualClock';
import { buildTest } from '../sample/records';
import { buildDeletionMessage, buildSessionMessage } from '../sample/watchMessages';
import { launchCrashingPhone, type PhoneStorage } from './crashingPhone';
import { createSimulatedWatch } from './simulatedWatch';
import { createSqlJsConnection, openSqlJsDatabase } from './sqlJsConnection';
import { flushPromises } from './testServices';

export const STEP_TYPES = [
  'recordOnWatch',
  'editOnWatch',
  'deleteOnWatch',
  'editOnPhone',
  'deleteOnPhone',
  'resendFromWatch',
  'deliverToPhone',
  'duplicateToPhone',
  'dropToPhone',
  'deliverToWatch',
  'dropToWatch',
  'toggleLinkFailure',
  'scheduleCrash',
  'advanceClock',
] as const;

interface Step {
  type: (typeof STEP_TYPES)[number];
  /** Selects the record, message or crash point. Messages are so delivered in any order. */
  choice: number;
}

interface Outcome {
  /** The sessions whose latest change, on either device, is not a deletion. */
  expectedSessions: Session[];
  phoneSessions: Session[];
  watchSessions: Session[];
  /** The records and changes that either device still has to send or acknowledge. */
  pendingCount: number;
  crashedCalls: string[];
}

/** More than the calls of one sync, so that a crash can also fall in the next. */
const MAX_CALLS_BEFORE_CRASH = 24;

function selectItem<Item>(items: Iterable<Item>, choice: number): Item | undefined {
  const array = [...items];
  return array[choice % array.length];
}

function listSessions(messages: Iterable<WatchMessage>): TestSession[] {
  return [...messages]
    .flatMap((message) => (message.type === 'session' ? [message.record.session] : []))
    .filter((session) => session.kind === 'formalTest')
    .sort((first, second) => first.id.localeCompare(second.id));
}

/** The specification: the latest change wins; in a tie a deletion, and then the phone's edit. */
function listWinningChanges(
  phoneChanges: WatchMessage[],
  watchChanges: WatchMessage[],
): WatchMessage[] {
  const ascendingChanges = [...watchChanges, ...phoneChanges].sort(
    (first, second) =>
      first.revision - second.revision ||
      Number(first.type === 'deletion') - Number(second.type === 'deletion'),
  );
  return [...new Map(ascendingChanges.map((change) => [change.id, change])).values()];
}

/**
 * Runs `steps` on the phone's real stores and a simulated watch, then lets both sync freely.
 * `databaseBytes` is an empty database, migrated once for all schedules.
 */
export async function runSchedule(steps: Step[], databaseBytes: Uint8Array): Promise<Outcome> {
  const clock = createManualClock();
  const link = { inbox: new Map(), outbox: new Set<string>() };
  const storage: PhoneStorage = {
    sqlite: await openSqlJsDatabase(databaseBytes.slice()),
    link,
    clock,
  };
  const inspector = createSqlJsConnection(storage.sqlite);
  const watch = createSimulatedWatch();
  const messagesToPhone: string[] = [];
  const watchChanges: WatchMessage[] = [];
  const phoneChanges: WatchMessage[] = [];
  const crashedCalls: string[] = [];
  let phone = await launchCrashingPhone(storage);

  const listWatchSessions = (): TestSession[] =>
    listSessions([...watch.records.values()].map(({ message }) => message));
  const listPhoneSessions = (): Promise<TestSession[]> => selectSessions(inspector, 'ORDER BY id');

  function buildChange(session: TestSession, { type, choice }: Step): WatchMessage {
    const updatedAt = getEditTimestamp(session, clock.getWallTimeMs());
    return type.startsWith('delete')
      ? buildDeletionMessage(session.id, updatedAt)
      : buildSessionMessage({ ...session, reachedShuttle: 1 + (choice % 10), updatedAt });
  }

  function saveOnWatch(change: WatchMessage): void {
    watch.saveRecord(change);
    watchChanges.push(change);
    messagesToPhone.push(JSON.stringify(change));
  }

  async function changeOnPhone(step: Step): Promise<void> {
    const session = selectItem(await listPhoneSessions(), step.choice);
    if (!session) return;
    const change = buildChange(session, step);
    const { updateSession, deleteSession } = phone.userData.getState();
    const commit =
      change.type === 'session'
        ? updateSession({ ...change.record.session, updatedAt: session.updatedAt })
        : deleteSession(session);
    // A change that a crash interrupts before its commit never happened.
    void commit.then(() => phoneChanges.push(change));
  }

  function deliverToWatch(json: string): void {
    watch.receiveMessage(json);
    phone.module.completeTransfer(json);
  }

  async function runStep(step: Step): Promise<unknown> {
    const { type, choice } = step;
    const watchSession = selectItem(listWatchSessions(), choice);
    const messageToPhone = selectItem(messagesToPhone, choice);
    const messageToWatch = selectItem(link.outbox, choice);
    switch (type) {
      case 'recordOnWatch':
        return saveOnWatch(buildSessionMessage(buildTest({ startedAt: clock.getWallTimeMs() })));
      case 'editOnWatch':
      case 'deleteOnWatch':
        return watchSession && saveOnWatch(buildChange(watchSession, step));
      case 'editOnPhone':
      case 'deleteOnPhone':
        return changeOnPhone(step);
      case 'resendFromWatch':
        return messagesToPhone.push(...watch.listPendingMessages());
      case 'deliverToPhone':
      case 'duplicateToPhone':
      case 'dropToPhone':
        if (!messageToPhone) return undefined;
        if (type !== 'dropToPhone') phone.module.receiveMessage(messageToPhone);
        if (type === 'duplicateToPhone') return undefined;
        return messagesToPhone.splice(messagesToPhone.indexOf(messageToPhone), 1);
      case 'deliverToWatch':
        return messageToWatch && deliverToWatch(messageToWatch);
      case 'dropToWatch':
        return messageToWatch && link.outbox.delete(messageToWatch);
      case 'toggleLinkFailure':
        return (phone.module.isFailing = !phone.module.isFailing);
      case 'scheduleCrash':
        return phone.scheduleCrash(choice % MAX_CALLS_BEFORE_CRASH);
      case 'advanceClock':
        return clock.advance(choice);
    }
  }

  async function relaunchPhone(): Promise<void> {
    await phone.terminate();
    phone = await launchCrashingPhone(storage);
    await flushPromises();
  }

  // The schedule starts with one synced session, so that the first edits have a record.
  const initialSteps: Step[] = [
    { type: 'recordOnWatch', choice: 0 },
    { type: 'deliverToPhone', choice: 0 },
  ];
  for (const step of [...initialSteps, ...steps]) {
    await runStep(step);
    await flushPromises();
    const crashedCall = phone.getCrashedCall();
    if (crashedCall === null) continue;
    crashedCalls.push(crashedCall);
    await relaunchPhone();
  }

  // The link recovers. Stale copies that are still in transit arrive last.
  await relaunchPhone();
  for (const messages of [watch.listPendingMessages(), messagesToPhone]) {
    messages.forEach(phone.module.receiveMessage);
    await flushPromises();
    [...link.outbox].forEach(deliverToWatch);
    await flushPromises();
  }

  const outcome = {
    expectedSessions: listSessions(listWinningChanges(phoneChanges, watchChanges)),
    phoneSessions: await listPhoneSessions(),
    watchSessions: listWatchSessions(),
    pendingCount:
      watch.listPendingMessages().length +
      link.inbox.size +
      phone.sync.getState().pendingChangeCount,
    crashedCalls,
  };
  storage.sqlite.close();
  return outcome;
}
