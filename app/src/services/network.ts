import { addNetworkStateListener } from "expo-network";

/** Returns the function that stops watching. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => onChange(isConnected !== false));
  return () => subscription.remove();
}
