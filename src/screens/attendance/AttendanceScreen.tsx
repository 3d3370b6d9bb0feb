// STUB
export default function AttendanceScreen(): null {
  return null;
}
