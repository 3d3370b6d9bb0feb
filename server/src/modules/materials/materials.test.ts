import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestCenter, createTestExam, insertRow } from '../../../test/factories.js';
import { clock, dependencies } from '../../../test/testServer.js';
import { materials } from '../../db/schema/index.js';
import { HOUR_MS } from '../../utils/time.js';

const PDF_CONTENT = Buffer.from('%PDF-1.7 sample');

async function createTestMaterial({ status = 'approved', ...overrides } = {}) {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status });
  const fileKey = `materials/${randomUUID()}.pdf`;
  await dependencies.fileStore.writeFile(fileKey, PDF_CONTENT);
  const material = await insertRow(materials, {
    examId: exam.id,
    title: 'Question paper',
    fileUrl: fileKey,
    ...overrides,
  });
  return { ...fixture, exam, material, fileUrl: `/materials/${material.id}/file` };
}

it('lists a material with its download route instead of its file store key', async () => {
  const { proctor, exam, fileUrl } = await createTestMaterial();

  const response = await proctor.get(`/exams/${exam.id}/materials`);

  expect(response.body.items).toMatchObject([{ title: 'Question paper', fileUrl }]);
});

it('serves the PDF', async () => {
  const { proctor, fileUrl } = await createTestMaterial();

  const response = await proctor.get(fileUrl);

  expect(response.type).toBe('application/pdf');
  expect(response.body).toEqual(PDF_CONTENT);
});

it("sends the stored file's length, whatever size the row states", async () => {
  const { proctor, fileUrl } = await createTestMaterial({ sizeBytes: 1 });

  const response = await proctor.get(fileUrl);

  expect(response.headers['content-length']).toBe(String(PDF_CONTENT.length));
});

it('refuses a download before availableAt', async () => {
  const { proctor, fileUrl } = await createTestMaterial({ availableAt: clock.getTimeAfter(1) });

  const response = await proctor.get(fileUrl);

  expect(response.status).toBe(409);
  expect(response.body.code).toBe('material_locked');
});

it('allows a download from availableAt', async () => {
  const { proctor, material, fileUrl } = await createTestMaterial({
    availableAt: clock.getTimeAfter(HOUR_MS),
  });
  clock.setTime(material.availableAt);

  const response = await proctor.get(fileUrl);

  expect(response.status).toBe(200);
});

it.each(['pending_approval', 'rejected', 'cancelled', 'closed_out'])(
  'refuses a download for an exam that is %s',
  async status => {
    const { proctor, fileUrl } = await createTestMaterial({ status });

    const response = await proctor.get(fileUrl);

    expect(response.status).toBe(409);
  },
);

it('reports a file that is missing from the store', async () => {
  const { proctor, fileUrl } = await createTestMaterial({ fileUrl: 'materials/missing.pdf' });

  const response = await proctor.get(fileUrl);

  expect(response.body.code).toBe('material_file_missing');
});
