import type { Dependencies } from '../../src/context.js';
import { runInTransaction } from '../../src/db/client.js';
import { examProducts, users } from '../../src/db/schema/index.js';
import { hashSecret } from '../../src/modules/auth/secretHash.js';
import { seedAnswerSheets } from './seedAnswerSheets.js';
import { seedCenter } from './seedCenter.js';
import { SEED_CENTERS, SEED_PRODUCTS, SEED_USERS, TEST_PASSWORD } from './seedData.js';
import { seedInvitations } from './seedInvitations.js';
import { seedMaterials } from './seedMaterials.js';
import { seedVouchers } from './seedVouchers.js';

export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const passwordHash = await hashSecret(TEST_PASSWORD);

  await runInTransaction(dependencies.db, async tx => {
    await tx
      .insert(users)
      .values(Object.values(SEED_USERS).map(user => ({ ...user, passwordHash })));
    await tx
      .insert(examProducts)
      .values(Object.entries(SEED_PRODUCTS).map(([code, product]) => ({ code, ...product })));
    for (const center of SEED_CENTERS) {
      await seedCenter(tx, center, now);
    }
    await seedInvitations(tx, dependencies);
    await seedVouchers(tx, dependencies);
    await seedMaterials(tx, dependencies);
    await seedAnswerSheets(tx, dependencies);
  });
}
