// STUB
export default function InviteStaffScreen(): null {
  return null;
}
