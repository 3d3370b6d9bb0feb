import { createMemoryStorage } from '../../../test/memoryStorage';
import { logError } from '../../utils/logError';
import { createQueueStorage } from './queueStorage';
import { openWriteQueue } from './writeQueue';

jest.mock('../../utils/logError');

const FIRST_ITEM = { operationId: 'first' };
const SECOND_ITEM = { operationId: 'second' };

it('reads version 1 entries by sequence number, whatever the order of their keys', async () => {
  const storage = createMemoryStorage();
  await storage.setMany({
    'queue.v1.user.second': JSON.stringify({ sequenceNumber: 10, item: SECOND_ITEM }),
    'queue.v1.user.first': JSON.stringify({ sequenceNumber: 9, item: FIRST_ITEM }),
  });

  expect(await createQueueStorage(storage, 'user').readItems()).toEqual([FIRST_ITEM, SECOND_ITEM]);
});

it('logs and skips an unreadable entry', async () => {
  const storage = createMemoryStorage();
  await createQueueStorage(storage, 'user').writeChanges([], [FIRST_ITEM, SECOND_ITEM]);
  await storage.setItem('queue.v1.user.first', '{"sequenceNu');

  expect(await createQueueStorage(storage, 'user').readItems()).toEqual([SECOND_ITEM]);
  expect(logError).toHaveBeenCalledTimes(1);
});

it('stores the next item after a write has failed', async () => {
  const storage = createMemoryStorage();
  const queue = openWriteQueue(createQueueStorage(storage, 'user'));
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

  await Promise.allSettled(
    [FIRST_ITEM, SECOND_ITEM].map(item => queue.updateItems(items => [...items, item])),
  );

  expect(await createQueueStorage(storage, 'user').readItems()).toEqual([SECOND_ITEM]);
});
