import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ListCardItem from '../../components/ListCardItem';
import ListSkeleton from '../../components/ListSkeleton';
import NoMatches from '../../components/NoMatches';
import QueryError from '../../components/QueryError';
import ScreenList from '../../components/ScreenList';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import { useRoster } from '../../hooks/queries/useRoster';
import { useActionState } from '../../hooks/useActionState';
import type { Schemas } from '../../services/api/types';
import { matchesSearch } from '../../utils/search';
import { joinWithDots } from '../../utils/text';
import CandidateRow from './CandidateRow';

const ROSTER_TABS = ['registered', 'nonRegistered'] as const;
const MAX_CANDIDATES_WITHOUT_SEARCH = 25;

type RosterTab = (typeof ROSTER_TABS)[number];

interface RosterListProps {
  exam: Schemas['Exam'];
  /** Scrolls with the list, above its tabs. */
  header: ReactNode;
}

export default function RosterList({ exam, header }: RosterListProps): ReactElement {
  const { t } = useTranslation();
  const rosterQuery = useRoster(exam.id);
  const canAssignVouchers = !useActionState(exam, 'assignVouchers').isDisabled;
  const [selectedTab, setSelectedTab] = useState<RosterTab | null>(null);
  const [searchText, setSearchText] = useState('');

  const roster = rosterQuery.data ?? [];
  const matches =
    searchText === ''
      ? roster
      : roster.filter(({ name, email }) => matchesSearch(joinWithDots(name, email), searchText));
  const candidatesByTab = {
    registered: matches.filter(candidate => candidate.registered),
    nonRegistered: matches.filter(candidate => !candidate.registered),
  };
  // The tab is chosen once, so that a registration does not switch it while the list is being read.
  if (selectedTab === null && roster.length > 0) {
    setSelectedTab(roster.some(({ registered }) => registered) ? 'registered' : 'nonRegistered');
  }
  const tab = selectedTab ?? 'registered';
  const candidates = candidatesByTab[tab];
  const isVoucherExpected = canAssignVouchers && roster.some(candidate => candidate.voucherId);
  const tabOptions = ROSTER_TABS.map(value => ({
    value,
    label: t(`examDetail.roster.${value}`),
    count: rosterQuery.data && candidatesByTab[value].length,
  }));

  function renderEmptyState(): ReactElement {
    if (!rosterQuery.data) {
      return rosterQuery.error ? (
        <QueryError error={rosterQuery.error} onRetry={rosterQuery.refetch} />
      ) : (
        <ListSkeleton />
      );
    }
    if (searchText !== '') {
      return <NoMatches />;
    }
    const cause = roster.length === 0 ? 'noCandidates' : tab;
    return (
      <EmptyState
        icon={Users}
        title={t(`examDetail.roster.empty.${cause}.title`)}
        message={t(`examDetail.roster.empty.${cause}.message`)}
      />
    );
  }

  return (
    <ScreenList
      data={candidates}
      ListHeaderComponent={
        <>
          {header}
          <SegmentedControl options={tabOptions} value={tab} onChange={setSelectedTab} />
          {(roster.length > MAX_CANDIDATES_WITHOUT_SEARCH || searchText !== '') && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('examDetail.roster.searchPlaceholder')}
            />
          )}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={candidates.length}>
          <CandidateRow
            candidate={item}
            timeZone={exam.timezone}
            isVoucherExpected={isVoucherExpected}
          />
        </ListCardItem>
      )}
    />
  );
}
