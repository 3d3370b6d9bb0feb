import { z } from 'zod';
import { createNameSchema, responseIdSchema, responseTimestampSchema } from '../../http/schemas.js';
import { staffRoleSchema, testCenterSchema } from '../centers/centerSchemas.js';

const membershipSchema = z
  .object({
    id: responseIdSchema,
    centerId: responseIdSchema,
    role: staffRoleSchema,
    center: testCenterSchema,
  })
  .meta({ id: 'Membership' });

const pendingInvitationSchema = z
  .object({
    id: responseIdSchema,
    centerName: z.string(),
    role: staffRoleSchema,
    expiresAt: responseTimestampSchema,
  })
  .meta({ id: 'PendingInvitation' });

export const currentUserSchema = z
  .object({
    id: responseIdSchema,
    email: z.string(),
    displayName: z
      .string()
      .meta({ description: 'Empty until the first-time profile is complete.' }),
    createdAt: responseTimestampSchema,
    hasPassword: z.boolean(),
    memberships: z.array(membershipSchema),
    invitations: z.array(pendingInvitationSchema),
  })
  .meta({ id: 'CurrentUser' });
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const profileUpdateSchema = z.object({ displayName: createNameSchema('Enter your name.') });
