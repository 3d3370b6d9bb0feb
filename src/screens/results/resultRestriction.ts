import type { Schemas } from '../../services/api/types';

/** Returns undefined when the viewer may see the exam's results. */
export function findResultRestriction(
  exam: Schemas['Exam'],
): 'hiddenByCenter' | 'hiddenByAwardingBody' | undefined {
  switch (exam.actionWindows.viewResults?.disabledReason) {
    case 'results_hidden_by_center':
      return 'hiddenByCenter';
    case 'results_hidden_by_awarding_body':
      return 'hiddenByAwardingBody';
    default:
      return undefined;
  }
}
