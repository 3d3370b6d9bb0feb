// STUB
export default function RegisterCandidateScreen(): null {
  return null;
}
