import type { Schemas } from '../../../src/services/api/types';
import { matchesSearch } from '../../../src/utils/search';
import { joinWithDots } from '../../../src/utils/text';
import { DAY_MS } from '../../../src/utils/time';
import { EXAM_IDS, getCandidateId, type CoreData } from '../coreData';
import { findById } from '../errors';
import { CENTER, getTimestampAfter, PRODUCTS } from '../fixtures';
import type { Handlers } from '../types';
import { createVoucher, createVoucherOrder, getDateAfter } from '../voucherFixtures';
import {
  listAvailableVouchers,
  listCandidatesWithoutVoucher,
  storeAssignment,
  storeExamAssignments,
} from './voucherAssignments';

type Voucher = Schemas['Voucher'];

export interface VoucherData {
  vouchers: Voucher[];
  voucherOrders: Schemas['VoucherOrder'][];
}

export function createVoucherData(coreData: CoreData): VoucherData {
  const { english, itService, projectManagement } = PRODUCTS;
  const englishVoucher = createVoucher('BEB2-5WQA-7HDN', {
    productId: english.id,
    productTitle: english.title,
  });
  return {
    vouchers: [
      {
        ...storeAssignment(coreData, englishVoucher, getCandidateId(EXAM_IDS.completed, 1)),
        state: 'redeemed',
      },
      createVoucher('ITSE-7K2M-9QXD', { expiresAt: getDateAfter(22), isExpiringSoon: true }),
      createVoucher('ITSE-8CVB-5JNA'),
      storeAssignment(
        coreData,
        createVoucher('ITSE-3TGE-6YKM'),
        getCandidateId(EXAM_IDS.approved, 4),
      ),
    ],
    voucherOrders: [
      createVoucherOrder(english, { createdAt: getTimestampAfter(-DAY_MS) }),
      createVoucherOrder(projectManagement, {
        status: 'rejected',
        rejectionReason: 'This paper is being revised. Please order again next month.',
        createdAt: getTimestampAfter(-12 * DAY_MS),
      }),
      createVoucherOrder(itService, {
        id: 'order-fulfilled',
        quantity: 3,
        status: 'fulfilled',
        createdAt: getTimestampAfter(-40 * DAY_MS),
      }),
    ],
  };
}

function listVouchers(data: VoucherData, centerId: string, search = ''): Voucher[] {
  return data.vouchers.filter(
    ({ code, productTitle, assignment }) =>
      centerId === CENTER.id &&
      matchesSearch(joinWithDots(code, productTitle, assignment?.candidateName), search),
  );
}

function countVouchers(vouchers: Voucher[]): Record<Schemas['VoucherState'] | 'expiring', number> {
  const counts = { not_scheduled: 0, scheduled: 0, redeemed: 0 };
  for (const { state } of vouchers) {
    counts[state] += 1;
  }
  return { ...counts, expiring: vouchers.filter(voucher => voucher.isExpiringSoon).length };
}

export const voucherHandlers: Handlers = {
  'GET /centers/{id}/vouchers': ({ path, query }, data) => ({
    items: listVouchers(data, path.id, query.search).filter(({ state }) => state === query.state),
    nextCursor: null,
  }),
  'GET /centers/{id}/expiring-vouchers': ({ path }, data) => ({
    items: listVouchers(data, path.id).filter(voucher => voucher.isExpiringSoon),
    nextCursor: null,
  }),
  'GET /centers/{id}/voucher-counts': ({ path, query }, data) => {
    const vouchers = listVouchers(data, path.id, query.search);
    return {
      ...countVouchers(vouchers),
      products: data.products.map(({ id }) => ({
        productId: id,
        ...countVouchers(vouchers.filter(({ productId }) => productId === id)),
      })),
      submittedOrderCount: data.voucherOrders.filter(
        order => order.centerId === path.id && order.status === 'submitted',
      ).length,
    };
  },
  'GET /centers/{id}/voucher-orders': ({ path }, data) => ({
    items: data.voucherOrders.filter(order => order.centerId === path.id),
    nextCursor: null,
  }),
  'POST /centers/{id}/voucher-orders': ({ path, body }, data) => {
    const product = findById(data.products, body.productId);
    const order = createVoucherOrder(product, { ...body, centerId: path.id });
    data.voucherOrders = [order, ...data.voucherOrders.filter(({ id }) => id !== order.id)];
    return order;
  },
  'GET /vouchers/{id}': ({ path }, data) => findById(data.vouchers, path.id),
  'GET /vouchers/{id}/eligible-candidates': ({ path, query }, data) => ({
    items: data.exams
      .filter(exam => exam.productId === findById(data.vouchers, path.id).productId)
      .flatMap(exam =>
        listCandidatesWithoutVoucher(data, exam.id).map(candidate => ({
          email: '',
          ...candidate,
          examStartAt: exam.startAt,
          roomName: exam.room.name,
        })),
      )
      .filter(({ name, email }) => matchesSearch(joinWithDots(name, email), query.search ?? '')),
    nextCursor: null,
  }),
  'PUT /vouchers/{id}/assignment': ({ path, body }, data) =>
    storeAssignment(data, findById(data.vouchers, path.id), body.candidateId),
  'DELETE /vouchers/{id}/assignment': ({ path }, data) => {
    const voucher = findById(data.vouchers, path.id);
    const candidate = findById(data.candidates, voucher.candidateId ?? undefined);
    Object.assign(candidate, { voucherId: null, voucherCode: null });
    return Object.assign(voucher, { state: 'not_scheduled', candidateId: null, assignment: null });
  },
  'GET /exams/{id}/voucher-availability': ({ path }, data) => ({
    availableCount: listAvailableVouchers(data, path.id).length,
    requiredCount: listCandidatesWithoutVoucher(data, path.id).length,
  }),
  'POST /exams/{id}/voucher-assignments': ({ path, body }, data) =>
    storeExamAssignments(data, path.id, body.candidateIds),
};
