// STUB
export default function AcceptInvitationScreen(): null {
  return null;
}
