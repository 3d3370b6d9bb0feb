import { z } from 'zod';
import { invitationStatus, membershipStatus } from '../../db/schema/index.js';
import { emailSchema, responseIdSchema, responseTimestampSchema } from '../../http/schemas.js';
import { staffRoleSchema } from '../centers/centerSchemas.js';

export const staffMemberSchema = z
  .object({
    id: responseIdSchema,
    userId: responseIdSchema,
    centerId: responseIdSchema,
    displayName: z.string(),
    email: z.string(),
    role: staffRoleSchema,
    status: z.enum(membershipStatus.enumValues),
    openExamCount: z.int().meta({ description: 'Open exams that have this member as proctor.' }),
  })
  .meta({ id: 'StaffMember' });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const invitationSchema = z
  .object({
    id: responseIdSchema,
    centerId: responseIdSchema,
    email: z.string(),
    role: staffRoleSchema,
    status: z.enum(invitationStatus.enumValues),
    invitedByName: z.string(),
    expiresAt: responseTimestampSchema,
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

export const receivedInvitationSchema = invitationSchema
  .extend({ centerName: z.string(), timezone: z.string() })
  .meta({ id: 'ReceivedInvitation' });
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;

export const staffListSchema = z
  .object({ items: z.array(staffMemberSchema), invitations: z.array(invitationSchema) })
  .meta({ id: 'StaffList' });
export type StaffList = z.infer<typeof staffListSchema>;

export const invitationInputSchema = z.object({ email: emailSchema, role: staffRoleSchema });
export type InvitationInput = z.infer<typeof invitationInputSchema>;

export const roleChangeSchema = z.object({ role: staffRoleSchema });

export const tokenParamsSchema = z.object({ token: z.string() });
