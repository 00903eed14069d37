// SKELETON
export interface MapRenderer {}
