// STUB
export default function VouchersScreen(): null {
  return null;
}
