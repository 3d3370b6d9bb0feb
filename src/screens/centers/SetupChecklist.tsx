// STUB
export default function SetupChecklist(): null {
  return null;
}
