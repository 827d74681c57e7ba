import { randomUUID } from 'node:crypto';

import type { Services } from '@/services/services';
import { createFakeBilling, type FakeBilling } from '@dev/billing/fakeBilling';

import { createFakeAnalyticsSink, type FakeAnalyticsSink } from './fakeAnalyticsSink';
import { createFakeImageServices, type FakeImageStore } from './fakeImageServices';
import {
  createFakeKeyboardVisibility,
  type FakeKeyboardVisibility,
} from './fakeKeyboardVisibility';
import { createFakeLabelApi, type FakeLabelApi } from './fakeLabelApi';
import { createFakeTextRecognizer, type FakeTextRecognizer } from './fakeTextRecognizer';
import { createFakeTrackingPermission } from './fakeTrackingPermission';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

export interface TestServices extends Services {
  keyValueStorage: MemoryStorage;
  textRecognizer: FakeTextRecognizer;
  imageStore: FakeImageStore;
  keyboardVisibility: FakeKeyboardVisibility;
  labelApi: FakeLabelApi;
  billing: FakeBilling;
  analyticsSink: FakeAnalyticsSink;
}

export function createTestServices(): TestServices {
  return {
    ...createFakeImageServices(),
    keyValueStorage: createMemoryStorage(),
    generateId: () => randomUUID(),
    textRecognizer: createFakeTextRecognizer(),
    pickPhoto: async () => 'file:///cache/picked.jpg',
    keyboardVisibility: createFakeKeyboardVisibility(),
    openSystemSettings: async () => undefined,
    trackingPermission: createFakeTrackingPermission('denied'),
    labelApi: createFakeLabelApi(),
    aiProviderName: 'Example AI',
    billing: createFakeBilling(),
    analyticsSink: createFakeAnalyticsSink(),
  };
}
