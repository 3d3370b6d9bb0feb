// STUB
export default function AssignVoucherScreen(): null {
  return null;
}
