import { type ScanSeed, seedScans } from '@dev/seed/seedScans';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';

import type { ScanInput } from '../scansState';
import { createScansStore } from '../scansStore';

export async function createSeededServices(seeds: ScanSeed[] = []) {
  const services = createTestServices();
  await seedScans(services.keyValueStorage, seeds);
  for (const fileName of seeds.flatMap((seed) => seed.imageFileNames ?? [])) {
    services.imageStore.fileNames.add(fileName);
  }
  return services;
}

/** Starts a new process on `services` and opens the history. Returns the store's `getState`. */
export async function launchStore(services: TestServices) {
  const { getState } = createScansStore(services);
  await getState().cleanUpAfterLaunch();
  await getState().loadScans();
  return getState;
}

export async function createTemporaryPhoto(services: TestServices) {
  const { uri } = await services.imageEditor.transformImage('file:///cache/capture.jpg', {});
  return { temporaryUri: uri };
}

export function buildScanInput(fields: Partial<ScanInput> = {}): ScanInput {
  return {
    id: 'new-scan',
    source: 'camera',
    rawText: '砂糖、小麦粉/乳化剤',
    editedText: null,
    productName: null,
    usedAi: false,
    countedAsQuota: true,
    photos: [],
    imageCrops: [],
    ...fields,
  };
}
