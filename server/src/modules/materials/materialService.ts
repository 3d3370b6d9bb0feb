import { eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { materials } from '../../db/schema/index.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import type { FileResponse } from '../../http/fileResponse.js';
import { formatExamDateTime } from '../../utils/time.js';
import { getExamAccess } from '../exams/examAccess.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import type { Material } from './materialSchemas.js';

export async function listMaterials(context: RequestContext, examId: string): Promise<Material[]> {
  assertActionAllowed('printMaterial', await getExamAccess(context, examId), context.clock.now());
  const rows = await context.db
    .select()
    .from(materials)
    .where(eq(materials.examId, examId))
    .orderBy(materials.title, materials.id);
  // The `file_url` column holds the file store key, which never leaves the server.
  return rows.map(row => ({ ...row, fileUrl: `/materials/${row.id}/file` }));
}

export async function openMaterialFile(
  context: RequestContext,
  materialId: string,
): Promise<FileResponse> {
  const [material] = await context.db.select().from(materials).where(eq(materials.id, materialId));
  if (!material) {
    throw new NotFoundError('document');
  }
  const access = await getExamAccess(context, material.examId);
  const now = context.clock.now();
  assertActionAllowed('printMaterial', access, now);
  if (material.availableAt && now < material.availableAt) {
    const availableTime = formatExamDateTime(material.availableAt, access.center.timezone);
    throw new ConflictError('material_locked', `This document is locked until ${availableTime}.`);
  }

  const file = await context.fileStore.openFile(material.fileUrl);
  if (!file) {
    context.logger.error({ materialId }, 'The file store has no file for materials.file_url');
    throw new ConflictError(
      'material_file_missing',
      "This document's file is missing. Ask the awarding body to attach it again.",
    );
  }
  return file;
}
