import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../src/db/client.js';
import { candidates, type Candidate, type Exam } from '../../src/db/schema/index.js';
import { generateRegistrationCode } from '../../src/modules/candidates/registrationCode.js';
import { CLOSED_OUT_STATUSES } from '../../src/modules/exams/examStatus.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/utils/time.js';

const FIRST_NAMES =
  'Amara Daniel Elif Jonas Lucía Omar Sofia Wei Inés Kwame Hannah Mateo Yuki Noor Liam Chloé Arjun Freya Tomasz Zainab Oscar Mei Ibrahim'.split(
    ' ',
  );
const LAST_NAMES =
  'Okafor Kim Kaya Weber Fernández Haddad Rossi Zhang Díaz Mensah Clarke Silva Tanaka Rahman Murphy Martin Patel Larsen Nowak Ali Berg Chen Diallo Novak'.split(
    ' ',
  );

function getAttendance(exam: Exam, index: number): Candidate['attendance'] {
  const isMarked =
    exam.status === 'started' ? index % 4 !== 3 : CLOSED_OUT_STATUSES.includes(exam.status);
  if (!isMarked) {
    return 'unknown';
  }
  return index % 14 === 2 ? 'absent' : 'present';
}

function buildCandidate(exam: Exam, index: number, now: Date): typeof candidates.$inferInsert {
  const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
  const localPart = name
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replace(' ', '.')
    .toLowerCase();
  const isRegistered = exam.startAt < now ? index !== 4 : index % 3 !== 1;
  const invitedAt = addMilliseconds(exam.createdAt, 2 * DAY_MS);
  const attendance = getAttendance(exam, index);
  return {
    examId: exam.id,
    name,
    email: `${localPart}@example.com`,
    registrationCode: generateRegistrationCode(),
    seatNumber: index + 1,
    extraTimeMin: index === 8 ? 20 : 0,
    invitedAt,
    attendance,
    attendanceOperationId: attendance === 'unknown' ? null : randomUUID(),
    ...(isRegistered && {
      registered: true,
      registeredAt: addMilliseconds(invitedAt, (index + 1) * 17 * MINUTE_MS),
      idDocType: index % 2 === 0 ? 'passport' : 'id_card',
      idDocLast4: String(4821 + index * 6116).slice(-4),
    }),
  };
}

export async function seedCandidates(
  tx: Transaction,
  exam: Exam,
  candidateCount: number,
  now: Date,
): Promise<Candidate[]> {
  if (candidateCount === 0) {
    return [];
  }
  const rows = Array.from({ length: candidateCount }, (_, index) =>
    buildCandidate(exam, index, now),
  );
  return tx.insert(candidates).values(rows).returning();
}
