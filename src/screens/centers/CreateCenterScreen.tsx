// STUB
export default function CreateCenterScreen(): null {
  return null;
}
