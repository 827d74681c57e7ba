import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions } from 'react-native';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

export function setIsConnected(isConnected: boolean): void {
  Object.assign(NetInfo, { refresh: async () => ({ isConnected }) });
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

export async function returnFromBackground(): Promise<void> {
  await changeAppState('background');
  await changeAppState('active');
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setSmallWindow({ fontScale }: { fontScale: number }): void {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
}

/** Puts the app online and in the foreground. */
export function resetDeviceState(): void {
  setIsConnected(true);
  appStateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (_eventType, listener): { remove: () => void } => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
}
