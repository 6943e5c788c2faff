import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls `listener` when the network changes or the app returns to the foreground. */
export function subscribeToConnectivity(listener: () => void): () => void {
  const subscriptions = [
    addNetworkStateListener(listener),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
