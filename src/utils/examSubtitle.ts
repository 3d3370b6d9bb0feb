import type { Schemas } from '../services/api/types';
import { joinWithDots } from './text';
import { formatFullDate } from './time';

/** Example: "Business English B2 · 4 Dec 2026". */
export function formatExamSubtitle(exam: Schemas['Exam']): string {
  return joinWithDots(exam.product.title, formatFullDate(exam.startAt, exam.timezone));
}
