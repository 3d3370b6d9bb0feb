import { defineRoute } from '../../http/defineRoute.js';
import { fileResponseSchema } from '../../http/fileResponse.js';
import { documentParamsSchema } from './documentSchemas.js';
import { generateDocument } from './documentService.js';

export const documentRoutes = [
  defineRoute({
    operationId: 'generateDocument',
    summary: "Render one of an exam's documents as HTML for the system print dialog",
    method: 'get',
    path: '/exams/:id/documents/:kind',
    params: documentParamsSchema,
    response: fileResponseSchema,
    responseContentType: 'text/html',
    handle: async ({ context, params }) => ({
      content: await generateDocument(context, params.id, params.kind),
    }),
  }),
];
