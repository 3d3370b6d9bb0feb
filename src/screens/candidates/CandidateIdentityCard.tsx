import AtSign from 'lucide-react-native/icons/at-sign';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { formatIdDocument } from '../../utils/idDocument';
import type { CandidateProps } from './types';

export default function CandidateIdentityCard({ candidate }: CandidateProps): ReactElement {
  const { t } = useTranslation();

  if (candidate.email === undefined) {
    return <Notice message={t('candidates.detail.detailsHidden')} />;
  }
  return (
    <ListCard>
      <ListRow
        title={t('candidates.fields.email')}
        subtitle={candidate.email}
        leading={<IconTile icon={AtSign} />}
      />
      <ListRow
        title={t('candidates.fields.idDocument')}
        subtitle={formatIdDocument(candidate) ?? t('candidates.detail.noIdDocument')}
        leading={<IconTile icon={IdCard} />}
      />
    </ListCard>
  );
}
