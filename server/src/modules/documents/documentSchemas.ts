import { z } from 'zod';
import { idParamsSchema } from '../../http/schemas.js';

const documentKindSchema = z
  .enum(['attendance-register', 'desk-cards', 'door-notice', 'closeout-report'])
  .meta({ id: 'DocumentKind' });
export type DocumentKind = z.infer<typeof documentKindSchema>;

export const documentParamsSchema = idParamsSchema.extend({ kind: documentKindSchema });
