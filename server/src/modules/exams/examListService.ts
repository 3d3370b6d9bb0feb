import { and, asc, desc, eq, gt, inArray, lte, or, sql, type SQL } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Queryable } from '../../db/client.js';
import { definePreparedQueryVariants } from '../../db/preparedQuery.js';
import { getSingleRow } from '../../db/rows.js';
import {
  candidates,
  examProducts,
  exams,
  memberships,
  rooms,
  users,
  venues,
} from '../../db/schema/index.js';
import { containsText, countWhere } from '../../db/expressions.js';
import {
  createPage,
  decodeCursor,
  followsCursor,
  PAGE_SIZE,
  timestampKeySchema,
  type Page,
} from '../../http/pagination.js';
import { getCenterAccess } from '../centers/centerAccess.js';
import { selectNeedsProctor } from './examColumns.js';
import type { ExamCounts, ExamFilter, ExamListQuery, ExamSummary } from './examSchemas.js';
import { getEffectiveStatus, isDueToStart } from './examStatus.js';

const NOW = sql.placeholder('now');
const CENTER_ID = sql.placeholder('centerId');
const SORT_KEY = [exams.startAt, exams.id];
const CURSOR_KEY = [sql.placeholder('cursorStartAt'), sql.placeholder('cursorId')];

// Statuses are literals, not parameters, so that a cached plan knows how selective each one is.
const FILTER_CONDITIONS: Record<ExamFilter, SQL> = {
  upcoming: gt(exams.startAt, NOW),
  pending_approval: sql`${exams.status} = 'pending_approval'`,
  approved: sql`(${exams.status} = 'approved' and not ${isDueToStart(NOW)})`,
  started: sql`(${exams.status} = 'started' or ${isDueToStart(NOW)})`,
  past: lte(exams.startAt, NOW),
  completed: sql`${exams.status} = 'completed'`,
};

const LATEST_FIRST_FILTERS: ExamFilter[] = ['started', 'past', 'completed'];

interface ListVariant {
  filter: ExamFilter;
  isTrainer: boolean;
  hasSearch: boolean;
  hasCursor: boolean;
}

function isVisibleExam(isTrainer: boolean): SQL | undefined {
  return and(
    eq(exams.centerId, CENTER_ID),
    isTrainer ? eq(exams.trainerId, sql.placeholder('userId')) : undefined,
  );
}

function matchesSearch(db: Queryable): SQL | undefined {
  const search = sql.placeholder('search');
  const productIds = db
    .select({ id: examProducts.id })
    .from(examProducts)
    .where(or(containsText(examProducts.title, search), containsText(examProducts.code, search)));
  const roomIds = db
    .select({ id: rooms.id })
    .from(rooms)
    .innerJoin(venues, and(eq(venues.id, rooms.venueId), eq(venues.centerId, CENTER_ID)))
    .where(or(containsText(rooms.name, search), containsText(venues.name, search)));
  const staffIds = db
    .select({ id: users.id })
    .from(users)
    .innerJoin(
      memberships,
      and(eq(memberships.userId, users.id), eq(memberships.centerId, CENTER_ID)),
    )
    .where(containsText(users.displayName, search));
  return or(
    inArray(exams.productId, productIds),
    inArray(exams.roomId, roomIds),
    inArray(exams.proctorId, staffIds),
    inArray(exams.trainerId, staffIds),
  );
}

const getListQuery = definePreparedQueryVariants(
  'list_exams',
  (db, variant: ListVariant, statementName) => {
    const direction = LATEST_FIRST_FILTERS.includes(variant.filter) ? 'desc' : 'asc';
    const sortBy = direction === 'asc' ? asc : desc;
    return db
      .select({
        id: exams.id,
        status: exams.status,
        startAt: exams.startAt,
        durationMin: exams.durationMin,
        registrationDeadline: exams.registrationDeadline,
        productTitle: examProducts.title,
        roomName: rooms.name,
        candidateCount: db.$count(candidates, eq(candidates.examId, exams.id)),
        needsProctor: selectNeedsProctor(db),
      })
      .from(exams)
      .innerJoin(examProducts, eq(examProducts.id, exams.productId))
      .innerJoin(rooms, eq(rooms.id, exams.roomId))
      .where(
        and(
          isVisibleExam(variant.isTrainer),
          FILTER_CONDITIONS[variant.filter],
          variant.hasSearch ? matchesSearch(db) : undefined,
          variant.hasCursor ? followsCursor(SORT_KEY, CURSOR_KEY, direction) : undefined,
        ),
      )
      .orderBy(...SORT_KEY.map(sortBy))
      .limit(PAGE_SIZE + 1)
      .prepare(statementName);
  },
);

export async function listExams(
  { db, user, clock }: RequestContext,
  centerId: string,
  { filter, search, cursor }: ExamListQuery,
): Promise<Page<ExamSummary>> {
  const { role } = await getCenterAccess(db, centerId, user.id);
  const [cursorStartAt, cursorId] = cursor ? decodeCursor(cursor, timestampKeySchema) : [];
  const now = clock.now();

  const variant = {
    filter,
    isTrainer: role === 'trainer',
    hasSearch: Boolean(search),
    hasCursor: Boolean(cursor),
  };
  const rows = await getListQuery(db, variant).execute({
    centerId,
    userId: user.id,
    now,
    search,
    cursorStartAt,
    cursorId,
  });
  const summaries = rows.map(row => ({
    ...row,
    status: getEffectiveStatus(row, now),
    needsProctor: role === 'manager' && row.needsProctor,
  }));
  return createPage(summaries, exam => [exam.startAt, exam.id]);
}

const getCountsQuery = definePreparedQueryVariants(
  'count_exams',
  (db, variant: { isTrainer: boolean }, statementName) =>
    db
      .select({
        upcoming: countWhere(FILTER_CONDITIONS.upcoming),
        pending_approval: countWhere(FILTER_CONDITIONS.pending_approval),
        approved: countWhere(FILTER_CONDITIONS.approved),
        started: countWhere(FILTER_CONDITIONS.started),
        past: countWhere(FILTER_CONDITIONS.past),
        completed: countWhere(FILTER_CONDITIONS.completed),
      })
      .from(exams)
      .where(isVisibleExam(variant.isTrainer))
      .prepare(statementName),
);

export async function countExams(
  { db, user, clock }: RequestContext,
  centerId: string,
): Promise<ExamCounts> {
  const { role } = await getCenterAccess(db, centerId, user.id);
  const query = getCountsQuery(db, { isTrainer: role === 'trainer' });
  return getSingleRow(await query.execute({ centerId, userId: user.id, now: clock.now() }));
}
