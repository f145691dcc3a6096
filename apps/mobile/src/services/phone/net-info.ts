import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import type { Connectivity } from "../services";

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo would ask a Google host on iOS and the system on Android.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  return {
    subscribe(listener) {
      const stop = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        if (isConnected === false) listener(false);
        else if (typeof isInternetReachable === "boolean") listener(isInternetReachable);
      });
      // iOS tells a suspended app nothing of a change of network.
      const waking = AppState.addEventListener("change", (state) => {
        if (state === "active") void NetInfo.refresh();
      });
      return () => {
        stop();
        waking.remove();
      };
    },
  };
}
