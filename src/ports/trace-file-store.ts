// SKELETON
export interface TraceFileStore {}
