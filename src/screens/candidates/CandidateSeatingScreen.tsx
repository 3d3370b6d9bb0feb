// STUB
export default function CandidateSeatingScreen(): null {
  return null;
}
