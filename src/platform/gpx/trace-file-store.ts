import type { TraceFileStore } from "@/ports/trace-file-store";

// SKELETON
export function createTraceFileStore(): TraceFileStore {
  return {} as TraceFileStore;
}
