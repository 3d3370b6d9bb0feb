// STUB
export default function AnswerSheetsScreen(): null {
  return null;
}
