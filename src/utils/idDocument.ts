import i18next from '../i18n';
import type { Schemas } from '../services/api/types';

/** Example: "Passport ••4821". Returns undefined when the ID data is missing or hidden. */
export function formatIdDocument({
  idDocType,
  idDocLast4,
}: Pick<Schemas['Candidate'], 'idDocType' | 'idDocLast4'>): string | undefined {
  if (!idDocType || !idDocLast4) {
    return undefined;
  }
  return i18next.t('candidates.maskedIdDocument', {
    documentType: i18next.t(`candidates.idDocumentTypes.${idDocType}`),
    last4: idDocLast4,
  });
}
