import { defineRoute } from '../../http/defineRoute.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { incidentNoteInputSchema, incidentNoteSchema } from './incidentSchemas.js';
import { addIncidentNote, listIncidentNotes } from './incidentService.js';

export const incidentRoutes = [
  defineRoute({
    operationId: 'listIncidentNotes',
    summary: "List an exam's incident notes, oldest first",
    method: 'get',
    path: '/exams/:id/incident-notes',
    params: idParamsSchema,
    response: createListSchema(incidentNoteSchema),
    handle: async ({ context, params }) => ({ items: await listIncidentNotes(context, params.id) }),
  }),
  defineRoute({
    operationId: 'addIncidentNote',
    summary: 'Add a timestamped incident note to an exam',
    method: 'post',
    path: '/exams/:id/incident-notes',
    params: idParamsSchema,
    body: incidentNoteInputSchema,
    status: 201,
    response: incidentNoteSchema,
    handle: ({ context, params, body }) => addIncidentNote(context, params.id, body),
  }),
];
