import { setImmediate as flushPromises } from 'node:timers/promises';

import { createMemoryStorage } from '@dev/testing/memoryStorage';

import { createQuotaStore } from '../quotaStore';

const TODAY = '2027-01-09';

let keyValueStorage;
let store;

beforeEach(() => {
  keyValueStorage = createMemoryStorage();
  store = createQuotaStore({ keyValueStorage });
});

function chargeScans(...scanIds) {
  return scanIds.map((scanId) => store.getState().chargeScan(scanId, TODAY));
}

async function loadStoredQuota() {
  await flushPromises();
  const relaunchedStore = createQuotaStore({ keyValueStorage });
  await relaunchedStore.getState().loadQuota();
  return relaunchedStore.getState().quota;
}

it('stores the count for the next launch', async () => {
  chargeScans('a', 'b', 'c', 'd');

  expect(await loadStoredQuota()).toEqual({
    lifetimeFreeUsed: 3,
    lastDailyDate: '2027-01-09',
    dailyUsed: 1,
  });
});

it('charges the same scan once', () => {
  chargeScans('a', 'a');

  expect(store.getState().quota.lifetimeFreeUsed).toBe(1);
});

it('reports a scan beyond the quota as not counted', () => {
  expect(chargeScans('a', 'b', 'c', 'd', 'e')).toEqual([true, true, true, true, false]);
});

it('still reports the last free scan as counted when it is repeated', () => {
  expect(chargeScans('a', 'b', 'c', 'd', 'd').at(-1)).toBe(true);
});

it('includes a scan whose write failed in the next write', async () => {
  keyValueStorage.shouldFailWrite = () => true;
  chargeScans('a');
  await flushPromises();

  keyValueStorage.shouldFailWrite = () => false;
  chargeScans('b');

  expect((await loadStoredQuota()).lifetimeFreeUsed).toBe(2);
});

it.each([
  '{"formatVersion":1,"da',
  '{"formatVersion":1,"data":{"lifetimeFreeUsed":9,"lastDailyDate":null,"dailyUsed":0}}',
])('starts from the initial quota when the record is %s', async (json) => {
  keyValueStorage.entries.set('quota', json);

  expect((await loadStoredQuota()).lifetimeFreeUsed).toBe(0);
});
