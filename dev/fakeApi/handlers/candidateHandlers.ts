// STUB
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface CandidateData {}

export function createCandidateData(_coreData: CoreData): CandidateData {
  return {};
}

export const candidateHandlers: Handlers = {};
