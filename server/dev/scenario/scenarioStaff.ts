import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/context.js';
import type { Queryable } from '../../src/db/client.js';
import { getSingleRow } from '../../src/db/rows.js';
import {
  invitations,
  memberships,
  signInCodes,
  testCenters,
  users,
} from '../../src/db/schema/index.js';
import { hashSecret } from '../../src/modules/auth/secretHash.js';
import { createSession } from '../../src/modules/auth/sessionService.js';
import { addMilliseconds, DAY_MS } from '../../src/utils/time.js';
import { generateToken, hashToken } from '../../src/utils/tokens.js';

export const SCENARIO_PASSWORD = 'scenario-password';
export const SCENARIO_SIGN_IN_CODE = '804271';

const passwordHash = await hashSecret(SCENARIO_PASSWORD);
const codeHash = await hashSecret(SCENARIO_SIGN_IN_CODE);

interface ScenarioUser {
  id: string;
  email: string;
  token: string;
}

export interface ScenarioStaff {
  /** `outsider` manages another center, and has an invitation to this one. */
  users: Record<'manager' | 'proctor' | 'trainer' | 'revoked' | 'outsider', ScenarioUser>;
  centerId: string;
  /** Has the same members as `centerId`, and nothing else. */
  emptyCenterId: string;
  spareMembershipId: string;
  invitationId: string;
  invitationToken: string;
}

export function createRandomEmail(): string {
  return `${randomUUID()}@example.com`;
}

async function createUser({ db, clock }: Dependencies): Promise<ScenarioUser> {
  const row = { email: createRandomEmail(), displayName: 'Sam Taylor', passwordHash };
  const { id, email } = getSingleRow(await db.insert(users).values(row).returning());
  return { id, email, token: await createSession(db, id, 'password', clock.now()) };
}

async function createCenter(db: Queryable): Promise<string> {
  const row = { name: 'Westbrook College', country: 'GB', timezone: 'Europe/London' };
  return getSingleRow(await db.insert(testCenters).values(row).returning()).id;
}

export async function createScenarioStaff(
  dependencies: Dependencies,
  existingCenterId?: string,
): Promise<ScenarioStaff> {
  const { db, clock } = dependencies;
  const staff: ScenarioStaff = {
    users: {
      manager: await createUser(dependencies),
      proctor: await createUser(dependencies),
      trainer: await createUser(dependencies),
      revoked: await createUser(dependencies),
      outsider: await createUser(dependencies),
    },
    centerId: existingCenterId ?? (await createCenter(db)),
    emptyCenterId: await createCenter(db),
    spareMembershipId: randomUUID(),
    invitationId: randomUUID(),
    invitationToken: generateToken(),
  };
  const { manager, proctor, trainer, revoked, outsider } = staff.users;
  const spareManager = await createUser(dependencies);

  for (const centerId of [staff.centerId, staff.emptyCenterId]) {
    const id = centerId === staff.centerId ? staff.spareMembershipId : undefined;
    await db.insert(memberships).values([
      { centerId, userId: manager.id, role: 'manager' },
      { centerId, userId: proctor.id, role: 'proctor' },
      { centerId, userId: trainer.id, role: 'trainer' },
      { centerId, userId: revoked.id, role: 'manager', status: 'revoked' },
      { centerId, userId: spareManager.id, role: 'manager', id },
    ]);
  }
  const otherManager = { centerId: await createCenter(db), role: 'manager' } as const;
  await db
    .insert(memberships)
    .values([outsider, spareManager].map(({ id }) => ({ ...otherManager, userId: id })));
  await db.insert(invitations).values({
    id: staff.invitationId,
    centerId: staff.centerId,
    email: outsider.email,
    role: 'proctor',
    tokenHash: hashToken(staff.invitationToken),
    invitedByName: 'Sam Taylor',
    expiresAt: addMilliseconds(clock.now(), DAY_MS),
  });
  await db.insert(signInCodes).values({ email: manager.email, codeHash, createdAt: clock.now() });
  return staff;
}
