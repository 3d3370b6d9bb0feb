import { expect, it } from 'vitest';
import { runBackOffice, writeTemporaryFile } from '../../test/backOffice.js';
import { createTestCenter, createTestExam, createTestUser } from '../../test/factories.js';

function addProduct(code, ...options) {
  return runBackOffice(
    'add-product',
    `--code=${code}`,
    '--title=Food Safety',
    '--duration-min=45',
    ...options,
  );
}

async function attachFile(exam, content) {
  return runBackOffice(
    'attach-material',
    exam.id,
    await writeTemporaryFile(content),
    '--title=Question paper',
  );
}

it('adds a product that centers can see', async () => {
  const user = await createTestUser();

  await addProduct('fs2', '--no-paper-based');

  expect((await user.get('/products')).body.items).toContainEqual(
    expect.objectContaining({ code: 'FS2', durationMin: 45, paperBased: false }),
  );
});

it('refuses a product code that is in use', async () => {
  await addProduct('FS3');

  await expect(addProduct('FS3')).rejects.toThrow('FS3 already exists');
});

it('attaches a PDF that a proctor can download', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);

  await attachFile(exam, '%PDF-1.7 content');

  const [material] = (await fixture.proctor.get(`/exams/${exam.id}/materials`)).body.items;
  expect(String((await fixture.proctor.get(material.fileUrl)).body)).toBe('%PDF-1.7 content');
});

it('refuses a material that is not a PDF', async () => {
  const exam = await createTestExam(await createTestCenter());

  await expect(attachFile(exam, 'plain text')).rejects.toThrow('not a PDF');
});
