// STUB
export default function EditExamScreen(): null {
  return null;
}
