import type { ReactElement } from 'react';
import Column from '../../components/Column';
import ListSkeleton from '../../components/ListSkeleton';
import PagedList from '../../components/PagedList';
import QueryBoundary from '../../components/QueryBoundary';
import SectionHeader from '../../components/SectionHeader';
import type { VoucherListQuery } from '../../hooks/queries/useVouchers';
import { useMembership } from '../../hooks/useMembership';
import type { Schemas } from '../../services/api/types';
import { joinWithDots } from '../../utils/text';
import VoucherCard from './VoucherCard';

interface VoucherListProps {
  query: VoucherListQuery;
  counts: Schemas['VoucherCounts'] | undefined;
  /** Selects the count that each product's heading shows. */
  filter: Schemas['VoucherState'] | 'expiring';
  header: ReactElement | null;
  emptyState: ReactElement;
}

export default function VoucherList({
  query,
  counts,
  filter,
  header,
  emptyState,
}: VoucherListProps): ReactElement {
  const { center } = useMembership();

  function formatProductHeading({ productId, productTitle }: Schemas['Voucher']): string {
    const productCounts = counts?.products.find(product => product.productId === productId);
    return joinWithDots(productTitle, productCounts && String(productCounts[filter]));
  }

  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton variant="cards" />}>
      {vouchers => (
        <PagedList
          query={query}
          data={vouchers}
          hasGaps
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          renderItem={({ item, index }) => (
            <Column gap="md">
              {item.productId !== vouchers[index - 1]?.productId && (
                <SectionHeader title={formatProductHeading(item)} />
              )}
              <VoucherCard voucher={item} timeZone={center.timezone} />
            </Column>
          )}
        />
      )}
    </QueryBoundary>
  );
}
