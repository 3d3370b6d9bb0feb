// STUB
export default function AnswerSheetPageScreen(): null {
  return null;
}
