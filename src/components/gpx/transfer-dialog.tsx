/** Progress and errors of an import or export. Mounted once, above all screens. */
// SKELETON
export function TransferDialog() {
  return null;
}
