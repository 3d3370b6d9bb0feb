import Award from 'lucide-react-native/icons/award';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ListCardItem from '../../components/ListCardItem';
import NoMatches from '../../components/NoMatches';
import ScreenList from '../../components/ScreenList';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import type { Schemas } from '../../services/api/types';
import { matchesSearch } from '../../utils/search';
import ResultRow from './ResultRow';
import { summarizeResults } from './resultStatistics';
import ResultSummaryCard from './ResultSummaryCard';

const RESULT_FILTERS = ['all', 'passed', 'failed'] as const;
const MAX_RESULTS_WITHOUT_SEARCH = 50;

type ResultFilter = (typeof RESULT_FILTERS)[number];

interface ResultListProps {
  exam: Schemas['Exam'];
  results: Schemas['Result'][];
}

export default function ResultList({ exam, results }: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ResultFilter>('all');
  const [searchText, setSearchText] = useState('');

  const matches = results.filter(result => matchesSearch(result.candidateName, searchText));
  const resultsByFilter = {
    all: matches,
    passed: matches.filter(result => result.passed),
    failed: matches.filter(result => !result.passed),
  };
  const visibleResults = resultsByFilter[filter];
  const hasMixedKinds = summarizeResults(results).kind === 'mixed';
  const filterOptions = RESULT_FILTERS.map(value => ({
    value,
    label: t(`results.filters.${value}`),
    count: resultsByFilter[value].length,
  }));

  return (
    <ScreenList
      data={visibleResults}
      ListHeaderComponent={
        <>
          <ResultSummaryCard results={results} timeZone={exam.timezone} />
          <SegmentedControl options={filterOptions} value={filter} onChange={setFilter} />
          {results.length > MAX_RESULTS_WITHOUT_SEARCH && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('results.searchPlaceholder')}
            />
          )}
        </>
      }
      ListEmptyComponent={
        searchText !== '' || filter === 'all' ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={Award}
            title={t(`results.emptyFilter.${filter}`)}
            message={t('results.emptyFilter.message')}
          />
        )
      }
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={visibleResults.length}>
          <ResultRow examId={exam.id} result={item} isKindVisible={hasMixedKinds} />
        </ListCardItem>
      )}
    />
  );
}
