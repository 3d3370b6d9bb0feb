// STUB
export default function EditCandidateScreen(): null {
  return null;
}
