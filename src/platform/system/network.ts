import { getNetworkStateAsync } from "expo-network";
import type { Network } from "@/ports/network";
import { sendHttpRequest } from "./http-request";

export function createNetwork(): Network {
  return {
    // `isInternetReachable` is not used, because a server on the local network needs no internet.
    isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
    sendRequest: sendHttpRequest,
  };
}
