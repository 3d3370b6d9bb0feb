import type { RosterCandidate } from './candidateSchemas.js';

export const ID_DOCUMENT_PARAGRAPH = 'On the day, bring the ID document that you registered with.';

export const ID_DOCUMENT_LABELS: Record<NonNullable<RosterCandidate['idDocType']>, string> = {
  passport: 'Passport',
  id_card: 'ID card',
  driving_license: 'Driving license',
  other: 'Other ID',
};

/** Example: "Passport ••4821". Returns undefined when the ID data is missing or hidden. */
export function formatIdDocument({
  idDocType,
  idDocLast4,
}: Pick<RosterCandidate, 'idDocType' | 'idDocLast4'>): string | undefined {
  return idDocType && idDocLast4 ? `${ID_DOCUMENT_LABELS[idDocType]} ••${idDocLast4}` : undefined;
}
