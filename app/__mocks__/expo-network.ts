import type * as Real from "expo-network";

export const networkListeners = new Set<(state: Real.NetworkState) => void>();

export const addNetworkStateListener: typeof Real.addNetworkStateListener = (listener) => {
  networkListeners.add(listener);
  return { remove: () => networkListeners.delete(listener) };
};
