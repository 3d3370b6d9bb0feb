import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListSkeleton from '../../components/ListSkeleton';
import NoMatches from '../../components/NoMatches';
import PagedList from '../../components/PagedList';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import SearchField from '../../components/SearchField';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useAssignVoucher } from '../../hooks/queries/useVoucherAssignment';
import { useEligibleCandidates, useVoucher } from '../../hooks/queries/useVouchers';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { combineQueries } from '../../utils/queryState';
import { joinWithDots } from '../../utils/text';
import EligibleCandidateRow from './EligibleCandidateRow';
import NoEligibleCandidates from './NoEligibleCandidates';

export default function AssignVoucherScreen({
  navigation,
  route,
}: ScreenProps<'AssignVoucher'>): ReactElement {
  const { voucherId } = route.params;
  const { t } = useTranslation();
  const { showMessage, showError } = useSnackbar();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const voucherQuery = useVoucher(voucherId);
  const candidatesQuery = useEligibleCandidates(voucherId, search);
  const assignment = useAssignVoucher(voucherId);
  const selectedCandidate = candidatesQuery.data?.find(({ id }) => id === selectedId);
  const isSearchResult = search !== '' || candidatesQuery.isPlaceholderData;

  function assignVoucher(candidateId: string, name: string): void {
    assignment.mutate(candidateId, {
      onSuccess() {
        showMessage(t('vouchers.assign.done', { name }));
        navigation.goBack();
      },
      onError: showError,
    });
  }

  return (
    <ScreenLayout
      title={t('vouchers.assign.title')}
      subtitle={joinWithDots(voucherQuery.data?.code, voucherQuery.data?.productTitle)}
      footer={
        selectedCandidate && (
          <Button
            label={t('vouchers.assign.submit', { name: selectedCandidate.name })}
            isLoading={assignment.isPending}
            onPress={() => assignVoucher(selectedCandidate.id, selectedCandidate.name)}
          />
        )
      }
    >
      <QueryBoundary
        query={combineQueries(voucherQuery, candidatesQuery)}
        skeleton={<ListSkeleton />}
      >
        {([voucher, candidates]) => (
          <PagedList
            query={candidatesQuery}
            data={candidates}
            ListHeaderComponent={
              candidates.length > 0 || isSearchResult ? (
                <SearchField
                  value={searchText}
                  onChangeText={setSearchText}
                  placeholder={t('vouchers.assign.searchPlaceholder')}
                />
              ) : null
            }
            ListEmptyComponent={
              isSearchResult ? <NoMatches /> : <NoEligibleCandidates voucher={voucher} />
            }
            renderItem={({ item }) => (
              <EligibleCandidateRow
                candidate={item}
                examCandidates={candidates.filter(({ examId }) => examId === item.examId)}
                isSelected={item.id === selectedId}
                onPress={() => setSelectedId(item.id)}
              />
            )}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
