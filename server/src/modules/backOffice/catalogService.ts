import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../context.js';
import type { Queryable } from '../../db/client.js';
import { examProducts, materials } from '../../db/schema/index.js';
import { lockExamInStatus } from './examLock.js';

const PDF_SIGNATURE = '%PDF-';
// PDF readers accept the signature anywhere in this many leading bytes.
const PDF_HEADER_BYTES = 1024;

/** Returns the product's id. */
export async function addProduct(
  db: Queryable,
  product: typeof examProducts.$inferInsert,
): Promise<string> {
  const [insertedProduct] = await db
    .insert(examProducts)
    .values(product)
    .onConflictDoNothing()
    .returning();
  if (!insertedProduct) {
    throw new Error(`A product with the code ${product.code} already exists`);
  }
  return insertedProduct.id;
}

interface MaterialInput {
  examId: string;
  title: string;
  content: Buffer;
  availableAt?: Date;
}

export async function attachMaterial(
  { db, fileStore, clock }: Dependencies,
  { content, ...material }: MaterialInput,
): Promise<void> {
  if (!content.subarray(0, PDF_HEADER_BYTES).includes(PDF_SIGNATURE)) {
    throw new Error(`The file is not a PDF: it has no ${PDF_SIGNATURE} signature`);
  }
  await lockExamInStatus(
    db,
    material.examId,
    ['pending_approval', 'approved', 'started'],
    clock.now(),
  );

  const fileKey = `materials/${material.examId}/${randomUUID()}.pdf`;
  await fileStore.writeFile(fileKey, content);
  await db.insert(materials).values({ ...material, fileUrl: fileKey, sizeBytes: content.length });
}
