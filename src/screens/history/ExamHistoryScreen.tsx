// STUB
export default function ExamHistoryScreen(): null {
  return null;
}
