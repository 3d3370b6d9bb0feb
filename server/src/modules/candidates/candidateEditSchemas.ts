import { z } from 'zod';
import { emailSchema } from '../../http/schemas.js';
import { registrationSchema } from '../registration/registrationSchemas.js';

const MAX_EXTRA_TIME_MIN = 480;
const EXTRA_TIME_MESSAGE = `Enter whole minutes from 0 to ${MAX_EXTRA_TIME_MIN}.`;

const correctionSchema = registrationSchema.extend({ email: emailSchema }).partial();
export type CandidateCorrection = z.infer<typeof correctionSchema>;

const seatingSchema = z
  .object({
    seatNumber: z
      .int()
      .min(1, 'Seat numbers start at 1.')
      .meta({ description: 'A candidate who has this seat gets the vacated one.' }),
    extraTimeMin: z.int(EXTRA_TIME_MESSAGE).min(0).max(MAX_EXTRA_TIME_MIN),
  })
  .partial();
export type SeatingChange = z.infer<typeof seatingSchema>;

export const candidateChangesSchema = correctionSchema.extend(seatingSchema.shape);
export type CandidateChanges = z.infer<typeof candidateChangesSchema>;
