import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

export function setIsConnected(isConnected: boolean): void {
  Object.assign(NetInfo, { refresh: async () => ({ isConnected }) });
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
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
