import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FilterChips from '../../components/FilterChips';
import SearchToolbar from '../../components/SearchToolbar';
import SegmentedControl from '../../components/SegmentedControl';
import TabScreenLayout from '../../components/TabScreenLayout';
import { useExamCounts } from '../../hooks/queries/useExams';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembership } from '../../hooks/useMembership';
import type { Schemas } from '../../services/api/types';
import CenterSelector from '../centers/CenterSelector';
import ExamList from './ExamList';
import NoExamsYet from './NoExamsYet';

const MANAGER_FILTERS: Schemas['ExamFilter'][] = [
  'upcoming',
  'pending_approval',
  'approved',
  'started',
  'past',
  'completed',
];
const STAFF_FILTERS: Schemas['ExamFilter'][] = ['upcoming', 'past'];

export default function ExamsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { center, role } = useMembership();
  const counts = useExamCounts(center.id).data;
  const [selectedFilter, setSelectedFilter] = useState<Schemas['ExamFilter']>('upcoming');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  const isManager = role === 'manager';
  const filters = isManager ? MANAGER_FILTERS : STAFF_FILTERS;
  const filter = filters.includes(selectedFilter) ? selectedFilter : 'upcoming';
  const filterOptions = filters.map(value => ({
    value,
    label: t(`exams.filters.${value}`),
    count: search === '' ? counts?.[value] : undefined,
  }));
  const FilterControl = isManager ? FilterChips : SegmentedControl;
  const hasNoExams = counts !== undefined && counts.upcoming + counts.past === 0;

  function renderEmptyState(): ReactElement {
    if (search !== '') {
      return (
        <EmptyState
          icon={SearchX}
          title={t('common.noMatches')}
          message={t('exams.noMatchesInFilter', { filter: t(`exams.filters.${filter}`) })}
        />
      );
    }
    if (hasNoExams) {
      return <NoExamsYet staffRole={role} />;
    }
    return (
      <EmptyState
        icon={CalendarDays}
        title={t(`exams.empty.${filter}.title`)}
        message={t(`exams.empty.${filter}.message`)}
      />
    );
  }

  return (
    <TabScreenLayout
      title={t('exams.title')}
      toolbar={
        <SearchToolbar
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('exams.searchPlaceholder')}
        >
          <CenterSelector />
        </SearchToolbar>
      }
      action={
        isManager &&
        !hasNoExams && (
          <Button
            label={t('exams.book')}
            icon={Plus}
            variant="contrast"
            isCompact
            onPress={() => navigation.navigate('BookExam', {})}
          />
        )
      }
      filters={
        <FilterControl options={filterOptions} value={filter} onChange={setSelectedFilter} />
      }
    >
      <ExamList
        key={`${center.id} ${filter}`}
        center={center}
        filter={filter}
        search={search}
        emptyState={renderEmptyState()}
      />
    </TabScreenLayout>
  );
}
