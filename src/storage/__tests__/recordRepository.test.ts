import * as z from 'zod/mini';

import { createMemoryStorage } from '@dev/testing/memoryStorage';

import { createRecordRepository } from '../recordRepository';

const UNREADABLE_VALUES = [
  '{"formatVer',
  '{"formatVersion":1,"data":"text"}',
  '{"formatVersion":2,"data":1}',
];

function createCountRepository(storage) {
  return createRecordRepository(storage, 'count', z.number());
}

it('reads what it wrote', async () => {
  const repository = createCountRepository(createMemoryStorage());

  await repository.writeRecord(3);

  expect(await repository.readRecord()).toBe(3);
});

it.each(UNREADABLE_VALUES)('reads %s as null', async (json) => {
  expect(await createCountRepository(createMemoryStorage({ count: json })).readRecord()).toBeNull();
});

it.each(UNREADABLE_VALUES)('keeps a copy of %s when it writes', async (json) => {
  const storage = createMemoryStorage({ count: json });

  await createCountRepository(storage).writeRecord(3);

  expect([...storage.entries.values()]).toContain(json);
});

it('rejects when the read fails', async () => {
  const storage = createMemoryStorage();
  storage.shouldFailRead = () => true;

  await expect(createCountRepository(storage).readRecord()).rejects.toThrow(
    'Injected read failure',
  );
});
