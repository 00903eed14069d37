/** Lists the stored traces, or says that there are none. Picking one calls `onPick`, then `onClose`. */
// SKELETON
export function TracePickerSheet(_props: { title: string; onPick: (traceId: string) => void; onClose: () => void }) {
  return null;
}
