import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google URL on iOS. The app makes no request that the user did not ask for.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Without the probe, `isInternetReachable` is false even online, so only `isConnected` is usable. */
export async function checkIsOffline(): Promise<boolean> {
  const { isConnected } = await NetInfo.refresh();
  return isConnected === false;
}
