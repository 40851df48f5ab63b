import NetInfo from '@react-native-community/netinfo';
import {SERVER_TIME_HEADER} from '@waybill/contract';
import type {Connectivity} from '@/shared/services';

export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    // What matters is whether our server answers, not whether Google's does.
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response =>
      response.headers.has(SERVER_TIME_HEADER),
    reachabilityLongTimeout: 10 * 60_000,
  });

  return {
    subscribe: listener =>
      // Both are null while they are being checked, and a request is then worth trying.
      NetInfo.addEventListener(state =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      ),
  };
}
