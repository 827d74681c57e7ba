import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQuotaRepository } from '@/storage/quotaRepository';

import { iosKeyValueStorage } from '../iosKeyValueStorage';

beforeEach(() => AsyncStorage.clear());

it('pads a single value past the inline limit', async () => {
  await iosKeyValueStorage.setItem('settings', '{}');

  expect(await AsyncStorage.getItem('settings')).toHaveLength(1025);
});

it('pads a batched value past the inline limit', async () => {
  await iosKeyValueStorage.multiSet([['scan:1', '{}']]);

  expect(await AsyncStorage.getItem('scan:1')).toHaveLength(1025);
});

it('reads a padded record back unchanged', async () => {
  const repository = createQuotaRepository(iosKeyValueStorage);
  const quota = { lifetimeFreeUsed: 1, lastDailyDate: null, dailyUsed: 0 };

  await repository.writeRecord(quota);

  expect(await repository.readRecord()).toEqual(quota);
});
