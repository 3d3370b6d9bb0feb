import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestProduct,
  createTestVoucher,
} from '../../../test/factories.js';
import { clock } from '../../../test/testServer.js';

/** Creates one voucher in each state. Only the unassigned one is for Business English B2. */
async function createCenterWithVouchers() {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  const otherProduct = await createTestProduct({ title: 'Business English B2' });
  const invitedCandidate = await createTestCandidate(exam, { name: 'Inés Díaz' });
  const registeredCandidate = await createTestCandidate(exam, { registered: true });
  const vouchersByState = {
    not_scheduled: await createTestVoucher(fixture, { productId: otherProduct.id }),
    scheduled: await createTestVoucher(fixture, { candidateId: invitedCandidate.id }),
    redeemed: await createTestVoucher(fixture, {
      candidateId: registeredCandidate.id,
      state: 'redeemed',
    }),
  };
  return { ...fixture, otherProduct, vouchersByState };
}

function getResponseFields({ id, orderId, code, productId, candidateId, state, expiresAt }) {
  return { id, orderId, code, productId, candidateId, state, expiresAt };
}

function listVouchers({ manager, center }, query = {}) {
  return manager.get(`/centers/${center.id}/vouchers`).query(query);
}

function countVouchers({ manager, center }, query = {}) {
  return manager.get(`/centers/${center.id}/voucher-counts`).query(query);
}

beforeEach(() => clock.setTime('2027-03-01T09:00Z'));
afterEach(() => vi.unstubAllEnvs());

it.each(['not_scheduled', 'scheduled', 'redeemed'])('lists the %s vouchers', async state => {
  const fixture = await createCenterWithVouchers();

  const response = await listVouchers(fixture, { state });

  expect(response.body.items).toMatchObject([getResponseFields(fixture.vouchersByState[state])]);
});

it("omits another center's vouchers for the same product", async () => {
  const fixture = await createTestCenter();
  const voucher = await createTestVoucher(fixture);
  await createTestVoucher(await createTestCenter(), { productId: fixture.product.id });

  const response = await listVouchers(fixture);

  expect(response.body.items).toMatchObject([getResponseFields(voucher)]);
});

it.each([
  ['product', 'english', 'not_scheduled'],
  ['candidate', 'diaz', 'scheduled'],
])('searches by %s', async (_field, search, expectedState) => {
  const fixture = await createCenterWithVouchers();

  const response = await listVouchers(fixture, { search });

  expect(response.body.items).toMatchObject([
    getResponseFields(fixture.vouchersByState[expectedState]),
  ]);
});

it('searches by a part of the code, in any case', async () => {
  const fixture = await createCenterWithVouchers();
  const voucher = await createTestVoucher(fixture, { code: 'ITSE-7K2M-9QXD' });

  const response = await listVouchers(fixture, { search: '7k2m' });

  expect(response.body.items).toMatchObject([getResponseFields(voucher)]);
});

it('pages by product and expiry date, with expired vouchers last', async () => {
  const fixture = await createTestCenter();
  const expectedCodes = [];
  for (const product of [
    await createTestProduct({ title: 'Business English B2' }),
    fixture.product,
  ]) {
    for (const expiresAt of ['2027-03-01', '2027-09-01', '2027-02-28']) {
      for (let index = 10; index < 22; index++) {
        const code = `${product.code}-${expiresAt}-${index}`;
        await createTestVoucher(fixture, { productId: product.id, expiresAt, code });
        expectedCodes.push(code);
      }
    }
  }

  const codes = [];
  let cursor = '';
  do {
    const { body } = await listVouchers(fixture, { state: 'not_scheduled', cursor });
    codes.push(...body.items.map(voucher => voucher.code));
    cursor = body.nextCursor;
  } while (cursor);

  expect(codes).toEqual(expectedCodes);
});

it('refuses a malformed cursor', async () => {
  const response = await listVouchers(await createTestCenter(), { cursor: 'malformed' });

  expect(response.body.code).toBe('invalid_cursor');
});

it.each(['Europe/Berlin', 'America/Los_Angeles'])(
  'keeps the expiry date on a server in %s',
  async timeZone => {
    vi.stubEnv('TZ', timeZone);
    const fixture = await createTestCenter();
    await createTestVoucher(fixture, { expiresAt: '2027-06-30' });

    const response = await listVouchers(fixture);

    expect(response.body.items).toMatchObject([{ expiresAt: '2027-06-30' }]);
  },
);

it("lists the unassigned vouchers that expire within 30 days of the center's date", async () => {
  clock.setTime('2027-02-28T20:00Z');
  const fixture = await createTestCenter({ timezone: 'Asia/Tokyo' });
  const candidate = await createTestCandidate(await createTestExam(fixture));
  await createTestVoucher(fixture, { expiresAt: '2027-03-15', candidateId: candidate.id });
  for (const expiresAt of ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01']) {
    await createTestVoucher(fixture, { expiresAt });
  }

  const response = await fixture.manager.get(`/centers/${fixture.center.id}/expiring-vouchers`);

  expect(response.body.items).toMatchObject([
    { expiresAt: '2027-03-01', isExpiringSoon: true },
    { expiresAt: '2027-03-31', isExpiringSoon: true },
  ]);
});

it('counts vouchers in total and per product', async () => {
  const fixture = await createCenterWithVouchers();
  await createTestVoucher(fixture, { productId: fixture.otherProduct.id, expiresAt: '2027-03-15' });

  const { body } = await countVouchers(fixture);

  expect(body).toMatchObject({ not_scheduled: 2, scheduled: 1, redeemed: 1, expiring: 1 });
  expect(body.products).toContainEqual({
    productId: fixture.product.id,
    not_scheduled: 0,
    scheduled: 1,
    redeemed: 1,
    expiring: 0,
  });
});

it('counts only the matches of a search', async () => {
  const { body } = await countVouchers(await createCenterWithVouchers(), { search: 'diaz' });

  expect(body).toMatchObject({ not_scheduled: 0, scheduled: 1, redeemed: 0 });
});
