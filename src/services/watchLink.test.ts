import { createFakeWatchLinkModule } from '../../dev/fakes/watchLinkModule';
import { createSequentialId } from '../../dev/sample/records';
import { createWatchServices } from './watchLink';

test('splits 450 receipts into acks of at most 200', async () => {
  const module = createFakeWatchLinkModule('reachable');
  const receipts = Array.from({ length: 450 }, () => ({ id: createSequentialId(), revision: 1 }));
  await createWatchServices(module).link.ack(receipts);
  expect(module.deliveredMessages.map((json) => JSON.parse(json).receipts)).toEqual([
    receipts.slice(0, 200),
    receipts.slice(200, 400),
    receipts.slice(400),
  ]);
});

describe('without the native module', () => {
  test('the connection is unsupported', () => {
    expect(createWatchServices().channel.getConnection()).toBe('unsupported');
  });

  test('no record is pending', async () => {
    expect(await createWatchServices().link.pullPending()).toEqual([]);
  });

  test('clearing the inbox succeeds', async () => {
    await expect(createWatchServices().clearInbox()).resolves.toBeUndefined();
  });
});
