import NetInfo from "@react-native-community/netinfo";
import type { Connectivity } from "../services";

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo would ask a Google host on iOS and the system on Android.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        if (isConnected === false) listener(false);
        else if (typeof isInternetReachable === "boolean") listener(isInternetReachable);
      }),
  };
}
