import { and, eq, gt, lt, ne, or, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { RequestContext } from '../../context.js';
import { containsText } from '../../db/expressions.js';
import { candidates, exams, rooms, type TestCenter } from '../../db/schema/index.js';
import {
  createPage,
  cursorTextSchema,
  decodeCursor,
  followsCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { IS_OPEN_EXAM } from '../exams/examStatus.js';
import { getManagedVoucher, type Voucher } from './voucherAccess.js';
import { hasNoVoucher } from './voucherConditions.js';
import type { EligibleCandidate, EligibleCandidateQuery } from './voucherSchemas.js';

const SORT_KEY = [exams.startAt, exams.id, candidates.name, candidates.id];
const sortKeySchema = z.tuple([timestampSchema, idSchema, cursorTextSchema, idSchema]);

/** Builds the condition for exams that accept `voucher`, within their `assignVouchers` window. */
function acceptsVoucher(voucher: Voucher, center: TestCenter, now: Date): SQL | undefined {
  const expiryTime = DateTime.fromISO(voucher.expiresAt, { zone: center.timezone }).endOf('day');
  return and(
    eq(exams.centerId, center.id),
    eq(exams.productId, voucher.productId),
    lt(exams.startAt, expiryTime.toJSDate()),
    IS_OPEN_EXAM,
    or(ne(exams.status, 'pending_approval'), gt(exams.startAt, now)),
  );
}

function matchesSearch(search: string): SQL | undefined {
  return or(containsText(candidates.name, search), containsText(candidates.email, search));
}

/** Lists the candidates to whom the voucher can be assigned, by exam and then by name. */
export async function listEligibleCandidates(
  { db, user, clock }: RequestContext,
  voucherId: string,
  { search, cursor }: EligibleCandidateQuery,
): Promise<Page<EligibleCandidate>> {
  const { voucher, center } = await getManagedVoucher(db, voucherId, user.id);
  if (voucher.state !== 'not_scheduled') {
    return { items: [], nextCursor: null };
  }
  const rows = await db
    .select({
      id: candidates.id,
      name: candidates.name,
      email: candidates.email,
      examId: exams.id,
      examStartAt: exams.startAt,
      roomName: rooms.name,
    })
    .from(candidates)
    .innerJoin(exams, eq(exams.id, candidates.examId))
    .innerJoin(rooms, eq(rooms.id, exams.roomId))
    .where(
      and(
        acceptsVoucher(voucher, center, clock.now()),
        hasNoVoucher(db),
        search ? matchesSearch(search) : undefined,
        cursor ? followsCursor(SORT_KEY, decodeCursor(cursor, sortKeySchema)) : undefined,
      ),
    )
    .orderBy(...SORT_KEY)
    .limit(PAGE_SIZE + 1);
  return createPage(rows, ({ examStartAt, examId, name, id }) => [examStartAt, examId, name, id]);
}
