// STUB
export default function CloseoutReportScreen(): null {
  return null;
}
