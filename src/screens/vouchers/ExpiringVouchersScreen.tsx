// STUB
export default function ExpiringVouchersScreen(): null {
  return null;
}
