import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { getSingleRow } from '../../db/rows.js';
import { examProducts, exams, rooms, testCenters, venues } from '../../db/schema/index.js';
import type { Exam, ExamProduct, Room, TestCenter, Venue } from '../../db/schema/index.js';
import { formatExamDateTime } from '../../utils/time.js';

/** What mail, pages and printed documents state about an exam. */
export interface ExamDescription {
  exam: Exam;
  product: ExamProduct;
  center: TestCenter;
  venue: Venue;
  room: Room;
}

const getDescriptionQuery = definePreparedQuery(db =>
  db
    .select({ exam: exams, product: examProducts, center: testCenters, venue: venues, room: rooms })
    .from(exams)
    .innerJoin(examProducts, eq(examProducts.id, exams.productId))
    .innerJoin(testCenters, eq(testCenters.id, exams.centerId))
    .innerJoin(rooms, eq(rooms.id, exams.roomId))
    .innerJoin(venues, eq(venues.id, rooms.venueId))
    .where(eq(exams.id, sql.placeholder('examId')))
    .prepare('get_exam_description'),
);

/** Checks no permission, and returns the stored status. The exam must exist. */
export async function getExamDescription(db: Queryable, examId: string): Promise<ExamDescription> {
  return getSingleRow(await getDescriptionQuery(db).execute({ examId }));
}

export function formatExamDetails({
  exam,
  product,
  center,
  venue,
  room,
}: ExamDescription): { label: string; value: string }[] {
  return [
    { label: 'Exam', value: product.title },
    { label: 'When', value: formatExamDateTime(exam.startAt, center.timezone) },
    { label: 'Duration', value: `${exam.durationMin} minutes` },
    { label: 'Where', value: `${venue.name}, ${venue.addressLine}` },
    { label: 'Room', value: room.name },
  ];
}
