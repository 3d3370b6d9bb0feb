// STUB
export default function CandidateDetailScreen(): null {
  return null;
}
