// STUB
export default function RoomFormScreen(): null {
  return null;
}
