import { defineRoute } from '../../http/defineRoute.js';
import { fileResponseSchema } from '../../http/fileResponse.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { materialSchema } from './materialSchemas.js';
import { listMaterials, openMaterialFile } from './materialService.js';

export const materialRoutes = [
  defineRoute({
    operationId: 'listMaterials',
    summary: 'List the PDFs that the back office attached to an exam, locked ones included',
    method: 'get',
    path: '/exams/:id/materials',
    params: idParamsSchema,
    response: createListSchema(materialSchema),
    handle: async ({ context, params }) => ({ items: await listMaterials(context, params.id) }),
  }),
  defineRoute({
    operationId: 'downloadMaterial',
    summary: "Download a material's PDF, from its availableAt until the closeout",
    method: 'get',
    path: '/materials/:id/file',
    params: idParamsSchema,
    response: fileResponseSchema,
    responseContentType: 'application/pdf',
    handle: ({ context, params }) => openMaterialFile(context, params.id),
  }),
];
