// STUB
import type { Dependencies } from '../../src/context.js';
import type { Transaction } from '../../src/db/client.js';

export const seedVouchers: (
  tx: Transaction,
  dependencies: Dependencies,
) => Promise<void> = async () => {};
