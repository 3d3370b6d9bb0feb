// STUB
export default function BookExamScreen(): null {
  return null;
}
