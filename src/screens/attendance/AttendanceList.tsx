import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ListRenderItem } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import NoMatches from '../../components/NoMatches';
import Notice from '../../components/Notice';
import ScreenList from '../../components/ScreenList';
import SearchField from '../../components/SearchField';
import { useActionState } from '../../hooks/useActionState';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import type { Schemas } from '../../services/api/types';
import { markCandidate } from '../../services/sync/attendanceActions';
import { spacing } from '../../theme';
import { countAttendance } from '../../utils/attendance';
import AttendanceRow, { type MarkHandler } from './AttendanceRow';
import AttendanceTotals from './AttendanceTotals';
import { useRosterFilter, type AttendanceFilter } from './useRosterFilter';

interface AttendanceListProps {
  exam: Schemas['Exam'];
  roster: Schemas['Candidate'][];
  initialFilter: AttendanceFilter;
}

export default function AttendanceList({
  exam,
  roster,
  initialFilter,
}: AttendanceListProps): ReactElement {
  const { t } = useTranslation();
  const reportWrite = useQueueWrite();
  const { isDisabled, reason } = useActionState(exam, 'markAttendance');
  const { candidates, filter, searchText, selectFilter, setSearchText, retainCandidate } =
    useRosterFilter(roster, initialFilter);
  const rowCount = candidates.length;

  // `exam` itself changes with every mark, which would render all rows again.
  const { id, product, timezone } = exam;
  const handleMark = useCallback<MarkHandler>(
    (candidate, attendance) => {
      retainCandidate(candidate.id);
      reportWrite(markCandidate({ id, product, timezone }, candidate, attendance));
    },
    [id, product, timezone, reportWrite, retainCandidate],
  );

  const renderRow = useCallback<ListRenderItem<Schemas['Candidate']>>(
    ({ item, index }) => (
      <AttendanceRow
        candidate={item}
        index={index}
        rowCount={rowCount}
        isDisabled={isDisabled}
        onMark={handleMark}
      />
    ),
    [rowCount, isDisabled, handleMark],
  );

  function renderEmptyState(): ReactElement {
    if (searchText.trim() !== '') {
      return <NoMatches />;
    }
    const cause = filter && roster.length > 0 ? filter : 'roster';
    return (
      <EmptyState
        icon={ListChecks}
        title={t(`attendance.empty.${cause}.title`)}
        message={t(`attendance.empty.${cause}.message`)}
      />
    );
  }

  return (
    <ScreenList
      data={candidates}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {isDisabled && (
            <Notice
              message={reason ? t('attendance.locked', { reason }) : t('attendance.forbidden')}
            />
          )}
          {roster.length > 0 && (
            <>
              <AttendanceTotals
                counts={countAttendance(roster)}
                filter={filter}
                onSelectFilter={selectFilter}
              />
              <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t('attendance.searchPlaceholder')}
              />
            </>
          )}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        filter && (
          <Button
            label={t('attendance.showAll')}
            variant="text"
            isCompact
            style={styles.showAll}
            onPress={() => selectFilter(undefined)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  showAll: { marginTop: spacing.sm },
});
