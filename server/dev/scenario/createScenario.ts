import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/context.js';
import { examProducts, type Exam, type ExamStatus, type Room } from '../../src/db/schema/index.js';
import {
  addRoster,
  createEmptyExam,
  createScenarioRoom,
  type ScenarioExam,
} from './scenarioExams.js';
import {
  addCloseoutRecords,
  addExamFiles,
  addVouchers,
  type ScenarioFiles,
  type ScenarioVouchers,
} from './scenarioRecords.js';
import { createScenarioStaff, type ScenarioStaff } from './scenarioStaff.js';

/** A center in which every API operation has a valid request. Tests and the benchmark share it. */
export interface Scenario extends ScenarioStaff, ScenarioFiles, ScenarioVouchers {
  /** The number of candidates per exam and of rows per list, from 2 to 500. */
  size: number;
  productId: string;
  spareRoom: Room;
  emptyExam: Exam;
  upcomingExam: ScenarioExam;
  startedExam: ScenarioExam;
  closedExam: ScenarioExam;
}

export async function createScenario(
  dependencies: Dependencies,
  size: number,
  existingCenterId?: string,
): Promise<Scenario> {
  const staff = await createScenarioStaff(dependencies, existingCenterId);
  const productId = randomUUID();
  await dependencies.db
    .insert(examProducts)
    .values({ id: productId, code: productId, title: 'Food Safety', durationMin: 60 });
  const createExam = (status: ExamStatus): Promise<Exam> =>
    createEmptyExam(dependencies, staff, productId, status);

  const upcomingExam = await addRoster(dependencies, await createExam('approved'), size);
  const startedExam = await addRoster(dependencies, await createExam('started'), size);
  const closedExam = await addRoster(dependencies, await createExam('closed_out'), size);
  await addCloseoutRecords(dependencies, closedExam);

  return {
    ...staff,
    ...(await addExamFiles(dependencies, startedExam)),
    ...(await addVouchers(dependencies, upcomingExam)),
    size,
    productId,
    spareRoom: await createScenarioRoom(dependencies, staff.centerId),
    emptyExam: await createExam('approved'),
    upcomingExam,
    startedExam,
    closedExam,
  };
}
