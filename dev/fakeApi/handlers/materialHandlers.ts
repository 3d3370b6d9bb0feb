import type { Schemas } from '../../../src/services/api/types';
import { createId } from '../../../src/utils/createId';
import { HOUR_MS } from '../../../src/utils/time';
import type { CoreData } from '../coreData';
import { getTimestampAfter } from '../fixtures';
import type { Handlers } from '../types';

export interface MaterialData {
  materials: Schemas['Material'][];
}

function createMaterial(
  examId: string,
  title: string,
  availableAt: string | null,
): Schemas['Material'] {
  const id = createId();
  return {
    id,
    examId,
    title,
    fileUrl: `/materials/${id}/file`,
    mime: 'application/pdf',
    sizeBytes: 240_000,
    availableAt,
  };
}

export function createMaterialData({ exams }: CoreData): MaterialData {
  return {
    materials: exams.flatMap(exam => [
      createMaterial(exam.id, 'Proctor instructions', null),
      createMaterial(exam.id, 'Question paper', getTimestampAfter(-2 * HOUR_MS, exam.startAt)),
    ]),
  };
}

export const materialHandlers: Handlers = {
  'GET /exams/{id}/materials': ({ path }, data) => ({
    items: data.materials.filter(material => material.examId === path.id),
  }),
  'GET /exams/{id}/documents/{kind}': ({ path }) => `<!doctype html><h1>Sample ${path.kind}</h1>`,
};
