// SKELETON
export interface WatchLink {}
