import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import type { Schemas } from '../../services/api/types';
import { joinWithDots } from '../../utils/text';
import ResultScore from './ResultScore';

interface ResultRowProps {
  examId: string;
  result: Schemas['Result'];
  isKindVisible: boolean;
}

function ResultRow({ examId, result, isKindVisible }: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { candidateId, candidateName, seatNumber, kind } = result;

  return (
    <ListRow
      title={candidateName}
      subtitle={joinWithDots(
        seatNumber !== undefined && t('common.seatNumber', { seatNumber }),
        isKindVisible && t(`results.kinds.${kind}`),
      )}
      leading={<Avatar name={candidateName} />}
      trailing={<ResultScore result={result} />}
      onPress={() => navigation.navigate('CandidateDetail', { examId, candidateId })}
    />
  );
}

export default memo(ResultRow);
