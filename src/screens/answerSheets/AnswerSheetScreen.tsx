// STUB
export default function AnswerSheetScreen(): null {
  return null;
}
