// STUB
export default function VoucherOrdersScreen(): null {
  return null;
}
