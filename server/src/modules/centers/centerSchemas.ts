import { z } from 'zod';
import { staffRole } from '../../db/schema/index.js';
import { responseIdSchema } from '../../http/schemas.js';

export const staffRoleSchema = z.enum(staffRole.enumValues).meta({ id: 'StaffRole' });

export const testCenterSchema = z
  .object({
    id: responseIdSchema,
    name: z.string(),
    country: z.string(),
    timezone: z.string(),
    allowPreliminaryProctor: z.boolean(),
    allowPreliminaryTrainer: z.boolean(),
    allowTrainerCandidateDetails: z.boolean(),
  })
  .meta({ id: 'TestCenter' });
