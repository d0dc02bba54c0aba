import { getNetworkStateAsync } from 'expo-network';

export interface NetworkService {
  /** True only when the device definitely has no connection. */
  isOffline(): Promise<boolean>;
}

export function createNetworkService(): NetworkService {
  return { isOffline: async () => (await getNetworkStateAsync()).isConnected === false };
}
