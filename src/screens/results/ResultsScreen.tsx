// STUB
export default function ResultsScreen(): null {
  return null;
}
