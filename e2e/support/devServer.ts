import type { APIRequestContext } from '@playwright/test';

const STATE_URL = 'http://127.0.0.1:8000/dev/state';

interface DevServerModes {
  aiReadMode: 'success' | 'unavailable' | 'timeout';
  reportStoreMode: 'success' | 'unavailable';
}

interface DevServerState extends DevServerModes {
  aiCallCount: number;
  reportCount: number;
}

export async function getDevServerState(request: APIRequestContext): Promise<DevServerState> {
  const response = await request.get(STATE_URL, { failOnStatusCode: true });
  return response.json();
}

/** The modes are global to the server, so the tests that set them must share one file. */
export async function setDevServerModes(
  request: APIRequestContext,
  modes: Partial<DevServerModes>,
): Promise<void> {
  await request.patch(STATE_URL, { data: modes, failOnStatusCode: true });
}
