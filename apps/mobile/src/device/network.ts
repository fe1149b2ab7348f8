import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** Only a phone with no network at all counts: a Wi-Fi without internet may still reach the server. */
export async function isOffline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => undefined);
  return state?.isConnected === false;
}

export function onConnected(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => subscription.remove();
}
