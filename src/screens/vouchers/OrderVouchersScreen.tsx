// STUB
export default function OrderVouchersScreen(): null {
  return null;
}
