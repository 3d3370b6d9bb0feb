import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../src/context.js';
import type { Transaction } from '../../src/db/client.js';
import { getSingleRow } from '../../src/db/rows.js';
import { invitations, testCenters } from '../../src/db/schema/index.js';
import { addMilliseconds, DAY_MS } from '../../src/utils/time.js';
import { generateToken, hashToken } from '../../src/utils/tokens.js';
import { SEED_USERS } from './seedData.js';

const FROM_NORTHGATE = {
  centerName: 'Northgate Test Center',
  invitedByName: SEED_USERS.maria.displayName,
};
const FROM_AEGEAN = {
  centerName: 'Aegean Language School',
  invitedByName: SEED_USERS.eleni.displayName,
};

const SEED_INVITATIONS = [
  { ...FROM_NORTHGATE, email: 'nadia@northgate.example', role: 'proctor', expiryDayOffset: 5 },
  { ...FROM_NORTHGATE, email: 'oliver@northgate.example', role: 'trainer', expiryDayOffset: -2 },
  { ...FROM_AEGEAN, email: SEED_USERS.priya.email, role: 'trainer', expiryDayOffset: 6 },
] as const;

export async function seedInvitations(tx: Transaction, { clock }: Dependencies): Promise<void> {
  for (const { centerName, expiryDayOffset, ...invitation } of SEED_INVITATIONS) {
    const center = getSingleRow(
      await tx.select().from(testCenters).where(eq(testCenters.name, centerName)),
    );
    await tx.insert(invitations).values({
      ...invitation,
      centerId: center.id,
      tokenHash: hashToken(generateToken()),
      expiresAt: addMilliseconds(clock.now(), expiryDayOffset * DAY_MS),
    });
  }
}
