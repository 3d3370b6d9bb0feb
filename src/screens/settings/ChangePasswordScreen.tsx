// STUB
export default function ChangePasswordScreen(): null {
  return null;
}
