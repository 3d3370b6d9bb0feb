// STUB
export default function VenueFormScreen(): null {
  return null;
}
