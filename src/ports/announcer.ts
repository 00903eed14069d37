// SKELETON
export interface Announcer {}
