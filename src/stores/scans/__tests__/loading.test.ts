import { addCorruptScan, CORRUPT_SCAN_JSON, CORRUPT_SCAN_KEY } from '@dev/testing/corruptScan';
import type { TestServices } from '@dev/testing/createTestServices';
import { readStoredScans } from '@dev/testing/storedState';

import { createStores, loadStartupState } from '../../createStores';
import type { ScansState } from '../scansState';
import { createScansStore } from '../scansStore';
import { buildScanInput, createSeededServices, launchStore } from './scansStoreSetup';

const OUTDATED_SEED = { rawText: '小麦粉', analysisVersion: 'old', allergenIds: [] };

it('reads no scan at startup', async () => {
  const services = await createSeededServices([{ rawText: '小麦粉' }]);
  const getValue = jest.spyOn(services.keyValueStorage.entries, 'get');
  const stores = createStores(services);

  await loadStartupState(stores);
  await stores.scans.getState().cleanUpAfterLaunch();

  expect(getValue.mock.calls.flat().sort()).toEqual(['entitlement', 'quota', 'settings']);
});

it('publishes the newest batch before it reads the others', async () => {
  const store = createScansStore(await createSeededServices(Array(120).fill({ rawText: '砂糖' })));
  const oldestIds = new Set();
  store.subscribe(({ scans }) => scans.length > 0 && oldestIds.add(scans.at(-1)?.id));

  await store.getState().loadScans();

  expect([...oldestIds]).toEqual(['scan-50', 'scan-100', 'scan-120']);
});

it('lists once a scan that was created before the load', async () => {
  const { getState } = createScansStore(await createSeededServices([{ rawText: '砂糖' }]));
  await getState().createScan(buildScanInput());

  await getState().loadScans();

  expect(getState().scans.map(({ id }) => id)).toEqual(['new-scan', 'scan-1']);
});

it('keeps an unsaved edit when it loads the older record', async () => {
  const services = await createSeededServices();
  const { getState } = createScansStore(services);
  await getState().createScan(buildScanInput());
  services.keyValueStorage.shouldFailWrite = () => true;
  await getState().updateScan('new-scan', { editedText: '鶏卵' });

  await getState().loadScans();

  expect(getState().findScan('new-scan')?.editedText).toBe('鶏卵');
});

describe('with a corrupt record', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await createSeededServices([{ rawText: '砂糖' }]);
    addCorruptScan(services.keyValueStorage);
    services.imageStore.fileNames.add('corrupt.jpg');
  });

  it('loads the other scans and counts it', async () => {
    const getState = await launchStore(services);

    expect(getState()).toMatchObject({
      loadStatus: 'loaded',
      scans: [{ id: 'scan-1' }],
      unreadableCount: 1,
    });
  });

  it('leaves its content and its image', async () => {
    await launchStore(services);

    expect(services.keyValueStorage.entries.get(CORRUPT_SCAN_KEY)).toBe(CORRUPT_SCAN_JSON);
    expect([...services.imageStore.fileNames]).toEqual(['corrupt.jpg']);
  });

  it('loads the other scans when it makes the storage reject their batch', async () => {
    const { entries } = services.keyValueStorage;
    const storedEntries = new Map(entries);
    jest.spyOn(entries, 'get').mockImplementation((key) => {
      if (key === CORRUPT_SCAN_KEY) {
        throw new Error('Failed to read storage file');
      }
      return storedEntries.get(key);
    });

    const getState = await launchStore(services);

    expect(getState()).toMatchObject({
      loadStatus: 'loaded',
      scans: [{ id: 'scan-1' }],
      unreadableCount: 1,
    });
  });
});

describe('when the storage cannot be read', () => {
  it.each([
    ['keys', 0],
    ['values', 1],
  ])('reports a failure to read the %s instead of an empty history', async (_, successCount) => {
    const services = await createSeededServices([{ rawText: '砂糖' }]);
    let readCount = 0;
    services.keyValueStorage.shouldFailRead = () => ++readCount > successCount;
    const { getState } = createScansStore(services);

    await getState().loadScans();

    expect(getState().loadStatus).toBe('failed');
  });

  it('loads the history at a retry', async () => {
    const services = await createSeededServices([{ rawText: '砂糖' }]);
    services.keyValueStorage.shouldFailRead = () => true;
    const getState = await launchStore(services);
    services.keyValueStorage.shouldFailRead = () => false;

    await getState().loadScans();

    expect(getState()).toMatchObject({ loadStatus: 'loaded', scans: [{ id: 'scan-1' }] });
  });
});

describe('after a change of the dictionary or matcher version', () => {
  /** Runs `interrupt` after scan-1 has been analyzed again and before that result is applied. */
  async function loadWithInterruption(interrupt: (state: ScansState) => Promise<void>) {
    const services = await createSeededServices(Array(20).fill(OUTDATED_SEED));
    const { getState } = createScansStore(services);
    const loading = getState().loadScans();
    await new Promise((resolve) => setTimeout(resolve, 0));
    expect(getState().findScan('scan-1')?.analysisVersion).toBe('old');
    await interrupt(getState());
    await loading;
    return readStoredScans(services);
  }

  it('stores a current summary for each scan', async () => {
    const services = await createSeededServices([OUTDATED_SEED, OUTDATED_SEED]);

    await launchStore(services);

    expect(await readStoredScans(services)).toMatchObject([
      { allergenIds: ['wheat'] },
      { allergenIds: ['wheat'] },
    ]);
  });

  it('analyzes the newest scans first', async () => {
    const store = createScansStore(await createSeededServices(Array(120).fill(OUTDATED_SEED)));
    const newestOutdatedIds = new Set();
    store.subscribe(({ scans }) =>
      newestOutdatedIds.add(scans.find((scan) => scan.analysisVersion === 'old')?.id),
    );

    await store.getState().loadScans();

    expect([...newestOutdatedIds]).toEqual([undefined, 'scan-1', 'scan-101']);
  });

  it('reports the re-analysis as a status of its own', async () => {
    const store = createScansStore(await createSeededServices([OUTDATED_SEED]));
    const loadStatuses = new Set();
    store.subscribe(({ loadStatus }) => loadStatuses.add(loadStatus));

    await store.getState().loadScans();

    expect([...loadStatuses]).toEqual(['reading', 'reanalyzing', 'loaded']);
  });

  it('writes nothing when the summaries are current', async () => {
    const services = await createSeededServices([{ rawText: '小麦粉' }]);
    const multiSet = jest.spyOn(services.keyValueStorage, 'multiSet');

    await launchStore(services);

    expect(multiSet).not.toHaveBeenCalled();
  });

  it('uses the new summaries although they cannot be stored', async () => {
    const services = await createSeededServices([OUTDATED_SEED]);
    services.keyValueStorage.shouldFailWrite = () => true;

    const getState = await launchStore(services);

    expect(getState()).toMatchObject({ loadStatus: 'loaded', scans: [{ allergenIds: ['wheat'] }] });
  });

  it('does not overwrite a concurrent edit', async () => {
    const records = await loadWithInterruption((state) =>
      state.updateScan('scan-1', { editedText: '鶏卵' }),
    );

    expect(records.at(-1)).toMatchObject({
      id: 'scan-1',
      editedText: '鶏卵',
      allergenIds: ['egg'],
    });
  });

  it('does not restore a scan that is deleted concurrently', async () => {
    const records = await loadWithInterruption((state) => state.deleteScan('scan-1'));

    expect(records.at(-1)?.id).toBe('scan-2');
  });
});
