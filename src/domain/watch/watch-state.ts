export interface WatchLinkStatus {
  isPaired: boolean;
  isAppInstalled: boolean;
  isReachable: boolean;
}

export type WatchState = "notPaired" | "appNotInstalled" | "notReachable" | "reachable";

export function getWatchState({ isPaired, isAppInstalled, isReachable }: WatchLinkStatus): WatchState {
  if (isReachable) return "reachable";
  if (!isPaired) return "notPaired";
  return isAppInstalled ? "notReachable" : "appNotInstalled";
}
