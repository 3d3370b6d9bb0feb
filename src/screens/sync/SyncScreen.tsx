// STUB
export default function SyncScreen(): null {
  return null;
}
