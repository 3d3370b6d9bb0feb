import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import SearchToolbar from '../../components/SearchToolbar';
import TabScreenLayout from '../../components/TabScreenLayout';
import { useVoucherCounts, useVoucherList } from '../../hooks/queries/useVouchers';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembership } from '../../hooks/useMembership';
import type { Schemas } from '../../services/api/types';
import CenterSelector from '../centers/CenterSelector';
import NoVoucherMatches from './NoVoucherMatches';
import OrderVouchersButton from './OrderVouchersButton';
import VoucherList from './VoucherList';
import VoucherListHeader from './VoucherListHeader';
import VoucherStateCards from './VoucherStateCards';

const VOUCHER_STATES: Schemas['VoucherState'][] = ['not_scheduled', 'scheduled', 'redeemed'];

export default function VouchersScreen(): ReactElement {
  const { t } = useTranslation();
  const { center } = useMembership();
  const [state, setState] = useState<Schemas['VoucherState']>('not_scheduled');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const counts = useVoucherCounts(center.id, search).data;
  const vouchersQuery = useVoucherList(center.id, state, search);

  const filterProps = {
    options: VOUCHER_STATES.map(value => ({
      value,
      label: t(`vouchers.states.${value}`),
      count: counts?.[value],
    })),
    value: state,
    onChange: setState,
  };
  const emptyState = (
    <EmptyState
      icon={Ticket}
      title={t(`vouchers.empty.${state}.title`)}
      message={t(`vouchers.empty.${state}.message`)}
    >
      {state === 'not_scheduled' && <OrderVouchersButton />}
    </EmptyState>
  );

  return (
    <TabScreenLayout
      title={t('vouchers.title')}
      toolbar={
        <SearchToolbar
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('vouchers.search.placeholder')}
        >
          <CenterSelector />
        </SearchToolbar>
      }
      action={<OrderVouchersButton isCompact />}
      filters={<VoucherStateCards {...filterProps} />}
    >
      <VoucherList
        key={`${center.id} ${state}`}
        query={vouchersQuery}
        counts={counts}
        filter={state}
        header={search === '' ? <VoucherListHeader counts={counts} /> : null}
        emptyState={search === '' ? emptyState : <NoVoucherMatches {...filterProps} />}
      />
    </TabScreenLayout>
  );
}
