// STUB
export default function InviteCandidatesScreen(): null {
  return null;
}
