// STUB
export default function PendingSyncBadge(): null {
  return null;
}
