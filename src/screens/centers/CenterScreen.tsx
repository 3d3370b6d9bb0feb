// STUB
export default function CenterScreen(): null {
  return null;
}
