// STUB
/** The row of Settings that opens the Sync screen. */
export default function SyncStatusRow(): null {
  return null;
}
