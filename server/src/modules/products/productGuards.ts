import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { examProducts } from '../../db/schema/index.js';
import { FieldError } from '../../http/errors.js';

export async function assertProductExists(tx: Transaction, productId: string): Promise<void> {
  if ((await tx.$count(examProducts, eq(examProducts.id, productId))) === 0) {
    throw new FieldError('productId', 'invalid_product', 'Choose an exam from the list.');
  }
}
