// STUB
export default function EditCenterScreen(): null {
  return null;
}
