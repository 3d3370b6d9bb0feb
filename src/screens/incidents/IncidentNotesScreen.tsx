// STUB
export default function IncidentNotesScreen(): null {
  return null;
}
