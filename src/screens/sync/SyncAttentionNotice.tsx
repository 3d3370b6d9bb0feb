// STUB
export default function SyncAttentionNotice(): null {
  return null;
}
