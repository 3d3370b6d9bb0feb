// STUB
export default function PrintMaterialScreen(): null {
  return null;
}
