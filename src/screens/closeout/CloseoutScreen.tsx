// STUB
export default function CloseoutScreen(): null {
  return null;
}
