import { flushPromises } from '../../dev/testing/testServices';
import { createTaskQueue } from './taskQueue';

it('does not start a task while an earlier one is pending', async () => {
  const enqueueTask = createTaskQueue();
  const laterTask = jest.fn();

  void enqueueTask(() => new Promise(() => undefined));
  void enqueueTask(laterTask);
  await flushPromises();

  expect(laterTask).not.toHaveBeenCalled();
});

it('passes a rejection to the caller of that task only', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('EIO'))),
    enqueueTask(async () => 'saved'),
  ]);

  expect(results).toEqual([
    { status: 'rejected', reason: new Error('EIO') },
    { status: 'fulfilled', value: 'saved' },
  ]);
});
