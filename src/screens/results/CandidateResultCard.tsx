import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import ListSkeleton from '../../components/ListSkeleton';
import { useResults } from '../../hooks/queries/useResults';
import { getErrorMessage } from '../../services/api/RequestError';
import type { Schemas } from '../../services/api/types';
import ResultScore from './ResultScore';

interface CandidateResultCardProps {
  exam: Schemas['Exam'];
  candidate: Schemas['Candidate'];
}

/** Renders nothing before the exam starts, or when the viewer may not see results. */
export default function CandidateResultCard({
  exam,
  candidate,
}: CandidateResultCardProps): ReactElement | null {
  const { t } = useTranslation();
  const resultsQuery = useResults(exam);
  if (!resultsQuery) {
    return null;
  }
  const { data: results, error } = resultsQuery;
  if (!results && !error) {
    return <ListSkeleton itemCount={1} />;
  }

  const result = results?.find(({ candidateId }) => candidateId === candidate.id);
  const isResultExpected = exam.status !== 'completed' && candidate.attendance !== 'absent';
  const emptyMessage = t(isResultExpected ? 'results.notPublished.title' : 'results.noResult');
  return (
    <ListCard>
      {result ? (
        <ListRow
          title={t(`results.titlesByKind.${result.kind}`)}
          subtitle={t('results.passMarkValue', { passMark: result.passMark })}
          leading={<IconTile icon={Award} tone="review" />}
          trailing={<ResultScore result={result} />}
        />
      ) : (
        <ListRow
          title={t('results.result')}
          subtitle={results ? emptyMessage : getErrorMessage(error)}
          leading={<IconTile icon={Award} />}
        />
      )}
    </ListCard>
  );
}
